import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { HeaderButton } from '@/components/common/HeaderButton';
import { Icon } from '@/components/common/Icon';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { COMMON_STRINGS, SCREEN_TITLES } from '@/constants/strings/common';
import { useCategories } from '@/hooks/useCategories';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createThemedStyles } from '@/hooks/useTheme';
import { type CategoryId } from '@/lib/api/types';
import { summarizeDeals } from '@/lib/product/dealsSummary';

import { CategoryChips } from './CategoryChips';

interface DealsHeaderProps {
  category: CategoryId | null;
  onCategoryChange: (category: CategoryId | null) => void;
}

export function DealsHeader({ category, onCategoryChange }: DealsHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const categoryList = useCategories().data;
  const now = useCurrentTime();

  return (
    <ScreenHeader
      title={COMMON_STRINGS.appName}
      subtitle={summarizeDeals(categoryList, category, now)}
      leading={
        <View style={styles.logo}>
          <Icon name="pricetag" size={22} color="onAccentFill" />
        </View>
      }
      action={
        <HeaderButton
          icon="settings-outline"
          label={SCREEN_TITLES.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <CategoryChips value={category} onChange={onCategoryChange} />
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentFill,
  },
}));
