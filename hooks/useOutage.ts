import { useStore } from 'zustand';

import { OUTAGE_STRINGS, type OutageStrings } from '@/constants/strings/outage';
import { outageCauseStore } from '@/services/connectivity';

import { useIsOffline } from './useIsOffline';

/** The texts for the cause of the offline state; null while online. */
export function useOutage(): OutageStrings | null {
  const cause = useStore(outageCauseStore);
  return useIsOffline() ? OUTAGE_STRINGS[cause] : null;
}
