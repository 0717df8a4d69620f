import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { MIN_QUERY_LENGTH } from '@/services/searchApi';

import { useRecentSearchesStore } from './useRecentSearchesStore';

const DEBOUNCE_MS = 300;

interface SearchInput {
  text: string;
  /** Follows `text` after the debounce; null while it is too short to search for. */
  query: string | null;
  changeText: (text: string) => void;
  /** Searches for `text` without the debounce. */
  submitText: (text: string) => void;
}

/** A query becomes a recent search when it is submitted or one of its results is opened. */
export function useSearchInput(): SearchInput {
  const navigation = useNavigation();
  const addRecentQuery = useRecentSearchesStore((state) => state.addQuery);
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string | null>(null);
  const setQueryDebounced = useDebouncedCallback(setQuery, DEBOUNCE_MS);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        Keyboard.dismiss();
        const topRoute = navigation.getParent()?.getState().routes.at(-1);
        if (query !== null && topRoute?.name === 'Product') addRecentQuery(query);
      }),
    [navigation, query, addRecentQuery],
  );

  function changeText(newText: string): void {
    const newQuery = parseQuery(newText);
    setText(newText);
    setQueryDebounced(newQuery);
    if (newQuery === null) setQueryDebounced.flush();
  }

  function submitText(newText: string): void {
    const newQuery = parseQuery(newText);
    changeText(newText);
    setQueryDebounced.flush();
    Keyboard.dismiss();
    if (newQuery !== null) addRecentQuery(newQuery);
  }

  return { text, query, changeText, submitText };
}

function parseQuery(text: string): string | null {
  const query = text.trim().replace(/\s+/g, ' ');
  return [...query].length >= MIN_QUERY_LENGTH ? query : null;
}
