import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { PAGE_MARGIN } from '../../theme';

/** The first line of a full-screen modal: its label and a Close button. */
export function ModalHeader({ label }: { label: string }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <TextButton
        label="Close"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
  },
  closeButton: { alignItems: 'flex-end' },
});
