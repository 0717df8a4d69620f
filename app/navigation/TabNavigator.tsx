import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseText } from '@/components/common/BaseText';
import { Icon, type IconName } from '@/components/common/Icon';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { formatUnreadTabLabel, SCREEN_TITLES } from '@/constants/strings/common';
import { FONT_FAMILIES } from '@/constants/typography';
import { useUnreadCount } from '@/hooks/useInbox';
import { formatInteger } from '@/lib/format/numbers';
import { type TabParamList } from '@/lib/navigation';

import { CouponsScreen } from '../screens/CouponsScreen';
import { DealsScreen } from '../screens/DealsScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { RadarScreen } from '../screens/RadarScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { DeviceSync } from './DeviceSync';

const MAX_BADGE_COUNT = 99;
// The tab bar's height is fixed, so its labels cannot grow as far as other text.
const MAX_LABEL_SCALE = 1.2;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator
      layout={({ children }) => <DeviceSync>{children}</DeviceSync>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tab.Screen
        name="Deals"
        component={DealsScreen}
        options={createTabOptions(SCREEN_TITLES.deals, 'pricetags', 'pricetags-outline')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions(SCREEN_TITLES.search, 'search', 'search-outline')}
      />
      <Tab.Screen
        name="Radar"
        component={RadarScreen}
        options={createTabOptions(SCREEN_TITLES.radar, 'radar', 'radar-outline')}
      />
      <Tab.Screen
        name="Coupons"
        component={CouponsScreen}
        options={createTabOptions(SCREEN_TITLES.coupons, 'ticket', 'ticket-outline')}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          ...createTabOptions(SCREEN_TITLES.inbox, 'notifications', 'notifications-outline'),
          ...createBadgeOptions(unreadCount),
        }}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS appends "tab, 1 of 5" in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={23}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <BaseText
        size="caption"
        weight={focused ? 'bold' : 'medium'}
        color={focused ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </BaseText>
    ),
  };
}

function createBadgeOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};

  const countText = formatInteger(unreadCount);
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${formatInteger(MAX_BADGE_COUNT)}+` : countText,
    tabBarAccessibilityLabel: formatUnreadTabLabel(countText),
  };
}

const styles = StyleSheet.create({
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 11 },
});
