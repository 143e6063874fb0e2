import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme';

/** A sentence below a sheet's closing rule. */
export function SheetCaption({ children }: PropsWithChildren) {
  return (
    <LabeledRow hasRule={false}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {children}
      </Text>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
