import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { EDITOR_MARGIN, EDITOR_TOUCH_TARGET, SPACING } from '../../theme';

/** Undo, Redo, Export and Save, at the end of the header. */
export const EditorActions = memo(function EditorActionsView() {
  const navigation = useNavigation();
  const { editor } = useApplication();
  const canUndo = useStore(editor.history, state => state.past.length > 0);
  const canRedo = useStore(editor.history, state => state.future.length > 0);

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        size={EDITOR_TOUCH_TARGET}
        disabled={!canUndo}
        onPress={() => editor.undo()}
      />
      <IconButton
        icon="redo"
        label="Redo"
        size={EDITOR_TOUCH_TARGET}
        disabled={!canRedo}
        onPress={() => editor.redo()}
      />
      <IconButton
        icon="export"
        label="Export"
        size={EDITOR_TOUCH_TARGET}
        onPress={() => navigation.navigate('Export')}
      />
      <Touchable
        onPress={() => navigation.navigate('Save')}
        style={styles.saveButton}
      >
        <Text variant="action">Save</Text>
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  saveButton: {
    height: EDITOR_TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: EDITOR_MARGIN,
  },
});
