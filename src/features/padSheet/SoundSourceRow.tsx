import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isTrackLocked } from '../../billing/gating';
import { ActionRow } from '../../components/ActionRow';
import { LabeledRow } from '../../components/LabeledRow';
import { TextButton } from '../../components/TextButton';
import { AlertRow } from '../../components/TextRows';
import { useApplication } from '../../context/ApplicationContext';
import type { FailedState } from '../../sampler/samplerState';
import { SPACING } from '../../theme';
import { type PadViewProps } from './PadSheetParts';
import { getFailureText } from './padSheetText';

function FailureRows({ failure }: FailedState) {
  const { sampler } = useApplication();
  return (
    <>
      <AlertRow label="Not added" {...getFailureText(failure)} />
      {failure.kind === 'permissionDenied' && (
        <ActionRow
          title="Open Settings"
          icon="chevronRight"
          onPress={sampler.openPermissionSettings}
        />
      )}
    </>
  );
}

interface SoundSourceRowProps extends PadViewProps {
  onOpenKits(): void;
}

/** The three ways to another sound, and why the last attempt failed. */
export function SoundSourceRow({ voice, onOpenKits }: SoundSourceRowProps) {
  const { editor, proAccess, sampler } = useApplication();
  const state = useStore(sampler.store);
  const pendingOrigin = state.status === 'waiting' ? state.origin : undefined;

  /** Asks for Pro first, so that no recording is made only to be refused. */
  function startWhenUnlocked(start: typeof sampler.recordSample) {
    if (isTrackLocked(editor.getBeat(), 'drums', proAccess.isPro())) {
      proAccess.requirePro({ kind: 'lockedTrack' });
    } else {
      void start(voice);
    }
  }

  return (
    <>
      <LabeledRow label="Sound">
        <View style={styles.sources}>
          <TextButton
            label="Record"
            aria-label="Record a sound"
            variant="underlined"
            isBusy={pendingOrigin === 'microphone'}
            onPress={() => startWhenUnlocked(sampler.recordSample)}
            style={styles.source}
          />
          <TextButton
            label="Import"
            aria-label="Import a sound"
            variant="underlined"
            isBusy={pendingOrigin === 'file'}
            onPress={() => startWhenUnlocked(sampler.importSample)}
            style={styles.source}
          />
          <TextButton
            label="Kits"
            aria-label="Pick from a kit"
            variant="underlined"
            onPress={onOpenKits}
            style={styles.source}
          />
        </View>
      </LabeledRow>
      {state.status === 'failed' && <FailureRows {...state} />}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  source: { alignItems: 'flex-start' },
});
