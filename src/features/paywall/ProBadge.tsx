import { useNavigation } from '@react-navigation/native';

import { TextButton } from '../../components/TextButton';
import { useIsPro } from '../../context/useIsPro';

/** Opens the Paywall, which shows a Pro user their plan. */
export function ProBadge() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <TextButton
      label={isPro ? 'Pro' : 'Get Pro'}
      variant={isPro ? 'filled' : 'outlined'}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
