import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SCREEN_TITLES } from '@/constants/strings/common';

export function ProductScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLES.product} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
