import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { SPACING } from '@/constants/layout';
import { RADAR_STRINGS } from '@/constants/strings/watchlist';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export function AlertsOffBanner(): ReactElement | null {
  const { permission, changePermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="notifications-off"
      message={RADAR_STRINGS.alertsOff}
      action={{
        label: permission === 'denied' ? RADAR_STRINGS.openSettings : RADAR_STRINGS.enableAlerts,
        onPress: () => void changePermission(),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
