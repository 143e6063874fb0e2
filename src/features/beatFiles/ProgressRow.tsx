import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { ProgressBar } from '../../components/ProgressBar';
import { TOUCH_TARGET } from '../../theme';

export function ProgressRow({
  label,
  progress,
}: {
  label: string;
  progress: number;
}) {
  return (
    <LabeledRow label={label}>
      <View style={styles.progress}>
        <ProgressBar label={label} progress={progress} />
      </View>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
