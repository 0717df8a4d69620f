import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { type ReactElement, useEffect } from 'react';

import { SCREEN_TITLES } from '@/constants/strings/common';
import { useTheme } from '@/hooks/useTheme';
import { useUsageTracking } from '@/hooks/useUsageTracking';
import { type RootStackParamList } from '@/lib/navigation';

import { LINKING } from '../linking';
import { ProductScreen } from '../screens/ProductScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { NAVIGATION_THEMES } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useUsageTracking(navigationRef);
  // Otherwise the next navigator, after a render error or a new Android activity, reopens the link.
  useEffect(() => clearInitialURL, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      direction="rtl"
      theme={NAVIGATION_THEMES[scheme]}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Product"
          component={ProductScreen}
          getId={({ params }) => params.productId}
          // From iOS 26 the swipe back starts anywhere by default, and would compete with the chart.
          options={{ title: SCREEN_TITLES.product, fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: SCREEN_TITLES.settings }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
