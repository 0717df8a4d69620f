import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from './usePreferencesStore';
import { useTheme } from './useTheme';

async function launchWithStoredPreferences(storedValue: string) {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.setItem('preferences', storedValue);
  await usePreferencesStore.persist.rehydrate();
}

test.each([
  ['system', 'dark', 'dark'],
  ['system', 'light', 'light'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
] as const)('the preference %s on a %s system gives %s', (theme, systemScheme, expected) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  usePreferencesStore.setState({ theme });

  expect(renderHook(useTheme).result.current.scheme).toBe(expected);
});

test('the stored theme is restored at launch', async () => {
  await launchWithStoredPreferences(JSON.stringify({ state: { theme: 'dark' }, version: 0 }));

  expect(usePreferencesStore.getState()).toMatchObject({ theme: 'dark', isHydrated: true });
});

test('corrupt preferences do not keep the app on its splash screen', async () => {
  await launchWithStoredPreferences('{not json');

  expect(usePreferencesStore.getState()).toMatchObject({ theme: 'system', isHydrated: true });
});
