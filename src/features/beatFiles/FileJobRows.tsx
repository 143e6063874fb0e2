import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowText } from '../../components/RowText';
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

interface FactRowProps {
  label: string;
  title: string;
  detail?: string;
}

export function FactRow({ label, title, detail }: FactRowProps) {
  return (
    <LabeledRow label={label}>
      <RowText title={title} detail={detail} />
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
