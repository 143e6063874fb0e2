import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme';
import { useFilePicker } from './useFilePicker';

/** Import and backup, below the list. Settings has them too. */
export function FileActions({ canBackUp }: { canBackUp: boolean }) {
  const navigation = useNavigation();
  const pickFile = useFilePicker();
  return (
    <View style={styles.row}>
      <TextButton
        label="Import beats"
        color="textSecondary"
        onPress={pickFile}
      />
      {canBackUp && (
        <TextButton
          label="Back up all"
          color="textSecondary"
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginTop: SPACING.sm,
  },
});
