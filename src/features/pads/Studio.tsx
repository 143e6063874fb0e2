import { ScrollView, StyleSheet, View } from 'react-native';

import { Hint } from '../../components/Hint';
import { EDITOR_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { RecordingBar } from '../editor/RecordingBar';
import { TempoButtons } from '../editor/TempoButtons';
import { useAudioFailure } from '../editor/useAudioFailure';
import { useHint } from '../editor/useHint';
import { useIsLoadingSounds } from '../editor/useIsLoadingSounds';
import { GroovesOffer, useIsGrooveOffered } from '../grooves/GroovesOffer';
import { PadBar } from './PadBar';
import { PadGrid } from './PadGrid';

const SIDE_PANEL_WIDTH = 296;

function VelocityHint() {
  const { isVisible, dismiss } = useHint('padVelocity');
  const hasSound = useAudioFailure() === undefined;
  return (
    isVisible &&
    hasSound && (
      <Hint
        message="Tap high on a pad for loud, low for soft."
        onDismiss={dismiss}
        style={styles.hint}
      />
    )
  );
}

/** The pads, with their controls above them, or beside them in a compact window. */
export function Studio() {
  const { isCompact } = useWindowLayout();
  const isLoading = useIsLoadingSounds();
  const isGrooveOffered = useIsGrooveOffered();
  return (
    <View style={[styles.studio, isCompact && styles.compactStudio]}>
      <ScrollView
        scrollEnabled={isCompact}
        alwaysBounceVertical={false}
        style={[styles.controls, isCompact && styles.sidePanel]}
        contentContainerStyle={styles.controlsContent}
      >
        <RecordingBar isStacked />
        <PadBar />
        {isGrooveOffered ? (
          <GroovesOffer style={styles.hint} />
        ) : (
          <VelocityHint />
        )}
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
        <PadGrid />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  studio: { flex: 1, paddingBottom: SPACING.sm },
  compactStudio: { flexDirection: 'row', paddingTop: SPACING.sm },
  controls: { flexGrow: 0 },
  controlsContent: { flexGrow: 1, paddingHorizontal: EDITOR_MARGIN },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  tempoButtons: { marginTop: 'auto' },
  hint: { marginBottom: 6 },
  pads: { flex: 1, marginHorizontal: EDITOR_MARGIN },
  loadingPads: { opacity: 0.4 },
  compactPads: { marginLeft: 0 },
});
