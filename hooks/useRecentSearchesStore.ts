import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_QUERY_COUNT = 10;

interface RecentSearchesState {
  /** Newest first. */
  queries: string[];
  addQuery: (query: string) => void;
  removeQuery: (query: string) => void;
  clearQueries: () => void;
}

export const useRecentSearchesStore = create<RecentSearchesState>()(
  persist(
    (set, get) => ({
      queries: [],
      addQuery(query) {
        set({ queries: [...new Set([query, ...get().queries])].slice(0, MAX_QUERY_COUNT) });
      },
      removeQuery(query) {
        set({ queries: get().queries.filter((savedQuery) => savedQuery !== query) });
      },
      clearQueries() {
        set({ queries: [] });
      },
    }),
    { name: 'recentSearches', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
