import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import type { ExportPlan } from '../../export/exportPlan';
import { describeFiles } from './exportText';

/** Its text never wraps, so that a change of format moves no row. */
export function FileRow({
  plan,
  minHeight,
}: {
  plan: ExportPlan;
  minHeight?: number;
}) {
  const { title, detail } = useMemo(() => describeFiles(plan), [plan]);
  return (
    <LabeledRow label={plan.format === 'stems' ? 'Files' : 'File'}>
      <View style={[styles.text, { minHeight }]}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="smallLabel" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2, paddingVertical: 12 },
});
