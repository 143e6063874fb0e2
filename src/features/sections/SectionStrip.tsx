import { useNavigation } from '@react-navigation/native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { IconButton } from '../../components/IconButton';
import { ScrollingRow } from '../../components/ScrollingRow';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useEditToast } from '../../context/useEditToast';
import { useTabVisibility } from '../../context/TabVisibility';
import { useBeat } from '../../context/useBeat';
import { useSection } from '../../context/useSection';
import { SECTION_IDS, type SectionId } from '../../core/beat';
import { EDITOR_TOUCH_TARGET, SPACING } from '../../theme';
import { CountInDisplay } from './CountInDisplay';
import { LoopIndicator } from './LoopIndicator';
import { LETTER_INSET, SectionButton } from './SectionLetter';
import { useAddSection } from './useAddSection';

/** With less room than this beside the letters, the position runs below them. */
const MIN_SCALE_WIDTH = 56;

function StripButton({
  sectionId,
  width,
}: {
  sectionId: SectionId;
  width: number;
}) {
  const { editor, engine } = useApplication();
  const navigation = useNavigation();
  const isSelected = useSection(section => section.id === sectionId);
  const transport = engine.transport.store;
  const isSong = useStore(transport, state => state.partIndex !== undefined);
  const playingId = useStore(transport, state => state.sectionId);
  const isPlaying = playingId === sectionId;
  const isQueued =
    isSelected && !isSong && playingId !== undefined && !isPlaying;

  function handlePress() {
    if (isSong) {
      editor.selectSection(sectionId);
      engine.play();
    } else if (isSelected) {
      navigation.navigate('Section');
    } else {
      editor.selectSection(sectionId);
    }
  }

  const selectedAppearance = isQueued ? 'queued' : 'filled';
  const otherAppearance = isPlaying ? 'marked' : 'plain';
  return (
    <SectionButton
      sectionId={sectionId}
      width={width}
      appearance={isSelected ? selectedAppearance : otherAppearance}
      testID={`section-${sectionId}`}
      aria-label={`Section ${sectionId}${isQueued ? ', starts at the next bar' : ''}`}
      aria-selected={isSelected}
      accessibilityHint={
        isSelected && !isSong ? 'Opens its options' : undefined
      }
      onPress={handlePress}
    />
  );
}

function StripContent({ width }: { width: number }) {
  const { editor, engine } = useApplication();
  const showEditToast = useEditToast();
  const addSection = useAddSection();
  const sectionIds = useBeat(
    useShallow(beat => beat.sections.map(({ id }) => id)),
  );
  const selectedId = useSection(section => section.id);
  const isCountingIn = useStore(
    engine.transport.store,
    state => state.status === 'countIn',
  );
  const canAdd = sectionIds.length < SECTION_IDS.length;
  const hasScale =
    width - (sectionIds.length + 1) * EDITOR_TOUCH_TARGET >= MIN_SCALE_WIDTH;

  /** The second section comes with an explanation, since nothing else shows that a letter has a sheet. */
  function addCopy() {
    const sourceId = editor.getSection().id;
    addSection();
    const copyId = editor.getSection().id;
    if (sectionIds.length === 1 && copyId !== sourceId) {
      showEditToast(
        `${copyId} is a copy of ${sourceId}. Tap ${copyId} for its options.`,
      );
    }
  }

  if (isCountingIn) {
    return (
      <View style={styles.countIn}>
        <CountInDisplay />
      </View>
    );
  }
  return (
    <>
      <ScrollingRow
        itemCount={sectionIds.length}
        selectedIndex={sectionIds.indexOf(selectedId)}
        renderItems={itemWidth =>
          sectionIds.map(id => (
            <StripButton key={id} sectionId={id} width={itemWidth} />
          ))
        }
        style={
          hasScale
            ? { width: sectionIds.length * EDITOR_TOUCH_TARGET }
            : styles.letters
        }
      />
      <LoopIndicator
        hasScale={hasScale}
        style={hasScale ? styles.scale : styles.line}
      />
      {canAdd && (
        <IconButton
          icon="plus"
          label="Add section"
          size={EDITOR_TOUCH_TARGET}
          onPress={addCopy}
        />
      )}
    </>
  );
}

/** The sections' letters and the loop position, or the count-in. */
export function SectionStrip({ style }: { style?: StyleProp<ViewStyle> }) {
  const [{ width }, onLayout] = useElementSize();
  const isVisible = useStore(useTabVisibility());
  return (
    <View style={style}>
      <View onLayout={onLayout} style={styles.strip}>
        {isVisible && <StripContent width={width} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -LETTER_INSET,
  },
  letters: { flex: 1 },
  scale: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.xs },
  line: {
    position: 'absolute',
    left: LETTER_INSET,
    right: LETTER_INSET,
    bottom: 0,
  },
  countIn: { flex: 1, alignSelf: 'stretch', margin: LETTER_INSET },
});
