import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme';
import type { Checkout } from './useCheckout';

interface PaywallLinksProps {
  checkout: Checkout;
  canRestore: boolean;
}

export function PaywallLinks({ checkout, canRestore }: PaywallLinksProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {canRestore && (
        <TextButton
          label="Restore"
          isBusy={checkout.activeRequest?.kind === 'restore'}
          disabled={checkout.activeRequest?.kind === 'purchase'}
          onPress={checkout.restore}
          style={styles.restore}
        />
      )}
      <TextButton
        label="Terms"
        color="textSecondary"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <TextButton
        label="Privacy"
        color="textSecondary"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.lg },
  restore: { marginRight: 'auto' },
});
