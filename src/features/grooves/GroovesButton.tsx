import { useNavigation } from '@react-navigation/native';

import { TextButton } from '../../components/TextButton';
import { EDITOR_TOUCH_TARGET } from '../../theme';

export function GroovesButton({ isAbbreviated }: { isAbbreviated: boolean }) {
  const navigation = useNavigation();
  return (
    <TextButton
      variant="filled"
      label={isAbbreviated ? 'Grooves' : 'Starter grooves'}
      aria-label="Starter grooves"
      size={EDITOR_TOUCH_TARGET}
      onPress={() => navigation.navigate('Grooves')}
    />
  );
}
