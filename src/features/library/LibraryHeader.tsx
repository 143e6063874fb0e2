import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { ToastSlot } from '../../components/ToastOutlet';
import { formatCount } from '../../core/text/formatCount';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { ProBadge } from '../paywall/ProBadge';

interface LibraryHeaderProps extends PropsWithChildren {
  beatCount: number;
}

export function LibraryHeader({ beatCount, children }: LibraryHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View>
        <View style={styles.toolbar}>
          <Text variant="label" color="textSecondary" style={styles.appName}>
            Tactus
          </Text>
          <ProBadge />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
            style={styles.settingsButton}
          />
        </View>
        <ToastSlot>
          <Text variant="display" role="heading">
            Beats
          </Text>
          {beatCount > 0 && (
            <Text variant="label" color="textSecondary" style={styles.count}>
              {formatCount(beatCount, 'beat')}
            </Text>
          )}
        </ToastSlot>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  appName: { flex: 1 },
  // Aligns the icon, rather than its touch target, with the page margin.
  settingsButton: { marginRight: -15 },
  count: { marginTop: SPACING.xs },
});
