import { useQuery } from '@tanstack/react-query';

import type { InboxEntry } from '@/services/inboxRepository';

import { useServices } from './useServices';

export const INBOX_QUERY_KEY = ['inbox'];

const NO_ENTRIES: InboxEntry[] = [];

/** Newest first. */
export function useInbox(): InboxEntry[] {
  const { inbox } = useServices();
  return useQuery({ queryKey: INBOX_QUERY_KEY, queryFn: () => inbox.list() }).data ?? NO_ENTRIES;
}

export function useUnreadCount(): number {
  return useInbox().filter((entry) => !entry.isRead).length;
}
