import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { AboutSection } from '@/components/settings/AboutSection';
import { AlertsSection } from '@/components/settings/AlertsSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { SPACING } from '@/constants/layout';
import { SCREEN_TITLES } from '@/constants/strings/common';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLES.settings} onBack={() => navigation.goBack()} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <AppearanceSection />
        <AlertsSection />
        <PrivacySection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
