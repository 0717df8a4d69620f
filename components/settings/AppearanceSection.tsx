import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { SETTINGS_STRINGS, THEME_LABELS } from '@/constants/strings/settings';
import { usePreferencesStore } from '@/hooks/usePreferencesStore';

import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = [
  { value: 'light', label: THEME_LABELS.light, icon: 'sunny-outline' },
  { value: 'dark', label: THEME_LABELS.dark, icon: 'moon-outline' },
  { value: 'system', label: THEME_LABELS.system, icon: 'phone-portrait-outline' },
] as const;

export function AppearanceSection(): ReactElement {
  const { theme, setTheme } = usePreferencesStore();

  return (
    <SettingsSection title={SETTINGS_STRINGS.appearance}>
      <SegmentedControl
        label={SETTINGS_STRINGS.appearance}
        options={THEME_OPTIONS}
        value={theme}
        onChange={setTheme}
        style={styles.control}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: SPACING.sm },
});
