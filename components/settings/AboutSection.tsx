import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '@/assets/about-icon.png';
import { BaseText } from '@/components/common/BaseText';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { RADIUS, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useServices } from '@/hooks/useServices';
import { isolateLtr } from '@/lib/format/bidi';
import { showToast } from '@/services/toast';

import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const { supportUrl } = useServices();
  const version = Constants.expoConfig?.version;

  return (
    <SettingsSection title={SETTINGS_STRINGS.about}>
      <View style={styles.about}>
        <View style={styles.identity}>
          <Image source={appIcon} alt="" accessible={false} style={styles.icon} />
          <View>
            <BaseText weight="bold">{COMMON_STRINGS.appName}</BaseText>
            {version && (
              <BaseText size="caption" color="textSecondary">
                {SETTINGS_STRINGS.version(isolateLtr(version))}
              </BaseText>
            )}
          </View>
        </View>
        <BaseText size="small" color="textSecondary">
          {SETTINGS_STRINGS.independence} {SETTINGS_STRINGS.affiliateDisclosure}
        </BaseText>
      </View>
      {supportUrl ? (
        <>
          <Divider />
          <ListRow
            icon="help-buoy-outline"
            title={SETTINGS_STRINGS.support}
            subtitle={SETTINGS_STRINGS.supportDescription}
            onPress={() => openSupportUrl(supportUrl)}
          />
        </>
      ) : null}
    </SettingsSection>
  );
}

function openSupportUrl(url: string): void {
  openURL(url).catch(() => showToast({ message: SETTINGS_STRINGS.supportFailed, tone: 'error' }));
}

const styles = StyleSheet.create({
  about: { gap: SPACING.sm, paddingVertical: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 38, height: 38, borderRadius: RADIUS.image },
});
