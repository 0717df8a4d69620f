import AsyncStorage from '@react-native-async-storage/async-storage';

import { useRecentSearchesStore } from './useRecentSearchesStore';

function addQueries(queries: string[]) {
  const { addQuery, clearQueries } = useRecentSearchesStore.getState();
  clearQueries();
  queries.forEach(addQuery);
  return useRecentSearchesStore.getState().queries;
}

test('only the last 10 queries are kept, newest first', () => {
  expect(addQueries([...'abcdefghijkl'])).toEqual([...'lkjihgfedc']);
});

test('a repeated query moves to the front', () => {
  expect(addQueries(['عطر', 'جوال', 'عطر'])).toEqual(['عطر', 'جوال']);
});

test('queries are saved in AsyncStorage', async () => {
  addQueries(['عطر']);

  expect(await AsyncStorage.getItem('recentSearches')).toContain('عطر');
});
