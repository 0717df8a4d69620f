import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Banner } from './Banner';

/** A full-width strip for the place under a screen's header. Renders nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={COMMON_STRINGS.offlineBanner}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.lg, borderRadius: 0 },
});
