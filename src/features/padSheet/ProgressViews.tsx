import { StyleSheet, View } from 'react-native';

import { BusyLine } from '../../components/BusyLine';
import { Button } from '../../components/Button';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { ProgressBar } from '../../components/ProgressBar';
import { AlertRow } from '../../components/TextRows';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApplication } from '../../context/ApplicationContext';
import type { FailedState, WorkingState } from '../../sampler/samplerState';
import { TOUCH_TARGET } from '../../theme';
import { PadHeader, type PadViewProps, ViewFooter } from './PadSheetParts';
import { getFailureText } from './padSheetText';

const STAGE_LABELS = {
  reading: 'Reading',
  converting: 'Converting',
  saving: 'Saving',
};

export function WorkingView({
  voice,
  state,
}: PadViewProps & { state: WorkingState }) {
  const { sampler } = useApplication();
  const stageLabel = STAGE_LABELS[state.stage];
  useAnnouncement(stageLabel);
  return (
    <>
      <PadHeader voice={voice} title={state.label} onClose={sampler.cancel} />
      <LabeledRow label={stageLabel}>
        {state.progress === undefined ? (
          <View
            accessible
            role="progressbar"
            aria-busy
            aria-label={stageLabel}
            style={styles.busy}
          >
            <BusyLine />
          </View>
        ) : (
          <ProgressBar label={stageLabel} progress={state.progress} />
        )}
      </LabeledRow>
      <ClosingRule />
    </>
  );
}

/** The sound is still in memory, and is lost only by Discard. */
export function UnsavedSoundView({
  voice,
  state,
}: PadViewProps & { state: FailedState }) {
  const { sampler } = useApplication();
  return (
    <>
      <PadHeader
        voice={voice}
        title="Not saved yet"
        closeLabel="Discard"
        onClose={sampler.cancel}
      />
      <AlertRow {...getFailureText(state.failure)} />
      <ClosingRule />
      <ViewFooter>
        <Button label="Try again" onPress={state.retry} />
      </ViewFooter>
    </>
  );
}

const styles = StyleSheet.create({
  busy: { height: TOUCH_TARGET / 2, marginBottom: TOUCH_TARGET / 2 - 4 },
});
