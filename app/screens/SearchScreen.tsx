import { type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SCREEN_TITLES } from '@/constants/strings/common';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLES.search} />
    </Screen>
  );
}
