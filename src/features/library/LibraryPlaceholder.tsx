import { StyleSheet, View } from 'react-native';

import { BusyLine } from '../../components/BusyLine';
import { MessageBlock } from '../../components/MessageBlock';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { PAGE_MARGIN, SPACING } from '../../theme';

/** Stands in for the list until the library has loaded. */
export function LibraryPlaceholder({ hasFailed }: { hasFailed: boolean }) {
  const { library, settings } = useApplication();

  function retryLoad(): void {
    void settings.load();
    void library.load();
  }

  return (
    <View style={styles.container}>
      {hasFailed ? (
        <MessageBlock
          variant="error"
          title="Couldn’t load your beats"
          message="Nothing was deleted. If this keeps happening, free some space on your phone and restart it."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      ) : (
        <View aria-busy style={styles.loading}>
          <Text variant="label" color="textSecondary">
            Loading your beats
          </Text>
          <BusyLine />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: PAGE_MARGIN },
  loading: { alignSelf: 'center', paddingVertical: SPACING.md },
});
