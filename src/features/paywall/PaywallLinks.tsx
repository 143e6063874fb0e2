import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme';
import type { Checkout } from './useCheckout';

export function PaywallLinks({ checkout }: { checkout: Checkout }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <TextButton
        label="Restore"
        isBusy={checkout.activeRequest === 'restore'}
        disabled={checkout.activeRequest === 'purchase'}
        onPress={checkout.restore}
        style={styles.restore}
      />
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
  row: { flexDirection: 'row', gap: SPACING.lg },
  restore: { marginRight: 'auto' },
});
