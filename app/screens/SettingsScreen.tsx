import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SCREEN_TITLES } from '@/constants/strings/common';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLES.settings} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
