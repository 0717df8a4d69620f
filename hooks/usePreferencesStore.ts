import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type ColorScheme } from '@/constants/colors';

type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  theme: ThemePreference;
  /** True once the stored preferences were read, or could not be. */
  isHydrated: boolean;
  setTheme: (theme: ThemePreference) => void;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      theme: 'system',
      isHydrated: false,
      setTheme: (theme) => {
        set({ theme });
      },
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ theme }) => ({ theme }),
      // Unlike persist.onFinishHydration, this also runs when the stored value is corrupt.
      onRehydrateStorage: () => markHydrated,
    },
  ),
);

function markHydrated(): void {
  usePreferencesStore.setState({ isHydrated: true });
}
