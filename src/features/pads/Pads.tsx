import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Hint } from '../../components/Hint';
import { useTabVisibility } from '../../context/TabVisibility';
import { useAudioFailure } from '../../context/useAudioFailure';
import { useBeat } from '../../context/useBeat';
import type { DrumVoiceId } from '../../core/soundIds';
import { EDITOR_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { RecordingBar } from '../editor/RecordingBar';
import { TempoButtons } from '../editor/TempoButtons';
import { useHint } from '../editor/useHint';
import { useIsLoadingSounds } from '../editor/useIsLoadingSounds';
import { GroovesOffer, useIsGrooveOffered } from '../grooves/GroovesOffer';
import { SilenceBanner } from '../mixer/SilenceBanner';
import { useSilenceCause } from '../mixer/useSilenceCause';
import { PadBar } from './PadBar';
import { PadChooser } from './PadChooser';
import { PadGrid } from './PadGrid';

/** As wide as a small phone, so that its rows do not wrap. */
const SIDE_PANEL_WIDTH = 360;

/** At most one message above the pads. */
function PadMessage() {
  const hint = useHint('padVelocity');
  const hasSound = useAudioFailure() === undefined;
  const isGrooveOffered = useIsGrooveOffered();
  const isMasterSilent = useBeat(beat => beat.masterVolume === 0);
  const silenceCause = useSilenceCause('drums');
  if (silenceCause !== undefined || isMasterSilent) {
    return <SilenceBanner kind="drums" style={styles.hint} />;
  }
  if (isGrooveOffered && hasSound) {
    return <GroovesOffer style={styles.hint} />;
  }
  return (
    hint.isVisible &&
    hasSound && (
      <Hint
        message="Tap high on a pad for loud, low for soft."
        onDismiss={hint.dismissHint}
        style={styles.hint}
      />
    )
  );
}

/** The pads, with their controls above them, or beside them in a compact window. */
export function Pads() {
  const { isCompact } = useWindowLayout();
  const isLoading = useIsLoadingSounds();
  const navigation = useNavigation();
  const visibility = useTabVisibility();
  const [isChoosingPad, setIsChoosingPad] = useState(false);
  useEffect(
    () => visibility.subscribe(() => setIsChoosingPad(false)),
    [visibility],
  );

  function editPad(voice: DrumVoiceId) {
    setIsChoosingPad(false);
    navigation.navigate('Pad', { voice });
  }

  return (
    <View style={[styles.tab, isCompact && styles.compactTab]}>
      <ScrollView
        scrollEnabled={isCompact}
        alwaysBounceVertical={false}
        style={[styles.controls, isCompact && styles.sidePanel]}
        contentContainerStyle={styles.controlsContent}
      >
        <RecordingBar isStacked />
        <PadBar
          isChoosingPad={isChoosingPad}
          onChoosingChange={setIsChoosingPad}
        />
        <PadMessage />
        {isCompact && (
          <View style={styles.tempoButtons}>
            <TempoButtons />
          </View>
        )}
      </ScrollView>
      <View
        collapsable={false}
        style={[
          styles.pads,
          isCompact && styles.compactPads,
          isLoading && styles.loadingPads,
        ]}
      >
        <View
          aria-hidden={isChoosingPad}
          style={[styles.grid, isChoosingPad && styles.coveredGrid]}
        >
          <PadGrid />
        </View>
        {isChoosingPad && <PadChooser onChoose={editPad} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingBottom: SPACING.sm },
  compactTab: { flexDirection: 'row', paddingTop: SPACING.sm },
  controls: { flexGrow: 0 },
  controlsContent: { flexGrow: 1, paddingHorizontal: EDITOR_MARGIN },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '50%' },
  tempoButtons: { marginTop: 'auto' },
  hint: { marginBottom: 6 },
  pads: { flex: 1, marginHorizontal: EDITOR_MARGIN },
  grid: { flex: 1 },
  coveredGrid: { pointerEvents: 'none' },
  loadingPads: { opacity: 0.4 },
  compactPads: { marginLeft: 0 },
});
