import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { IconButton } from '../../components/IconButton';
import { useElementSize } from '../../components/useElementSize';
import { useStableCallback } from '../../components/useStableCallback';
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

function StripButton({ sectionId }: { sectionId: SectionId }) {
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

/** Letters that overflow show their end while the last one is selected, and their start for the first. */
function Letters({
  sectionIds,
  hasScale,
}: {
  sectionIds: readonly SectionId[];
  hasScale: boolean;
}) {
  const scrollRef = useRef<ScrollView>(null);
  const selectedId = useSection(section => section.id);
  const isFirstSelected = selectedId === sectionIds[0];
  const isLastSelected = selectedId === sectionIds.at(-1);

  const showSelectedLetter = useStableCallback(() => {
    if (isFirstSelected) {
      scrollRef.current?.scrollTo({ x: 0 });
    } else if (isLastSelected) {
      scrollRef.current?.scrollToEnd();
    }
  });
  useEffect(showSelectedLetter, [showSelectedLetter, selectedId]);

  return (
    <ScrollView
      horizontal
      ref={scrollRef}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={showSelectedLetter}
      onContentSizeChange={showSelectedLetter}
      style={hasScale && styles.fittingLetters}
    >
      {sectionIds.map(id => (
        <StripButton key={id} sectionId={id} />
      ))}
    </ScrollView>
  );
}

function StripContent({ width }: { width: number }) {
  const { editor, engine } = useApplication();
  const showEditToast = useEditToast();
  const addSection = useAddSection();
  const sectionIds = useBeat(
    useShallow(beat => beat.sections.map(({ id }) => id)),
  );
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
      <Letters sectionIds={sectionIds} hasScale={hasScale} />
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
  fittingLetters: { flexGrow: 0, flexShrink: 0 },
  scale: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.xs },
  line: {
    position: 'absolute',
    left: LETTER_INSET,
    right: LETTER_INSET,
    bottom: 0,
  },
  countIn: { flex: 1, alignSelf: 'stretch', margin: LETTER_INSET },
});
