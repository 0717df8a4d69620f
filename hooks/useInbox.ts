import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { InboxEntry } from '@/services/inboxRepository';

import { useServices } from './useServices';

export const INBOX_QUERY_KEY = ['inbox'];

export function useInbox(): UseQueryResult<InboxEntry[]> {
  const { inbox } = useServices();
  return useQuery({ queryKey: INBOX_QUERY_KEY, queryFn: () => inbox.list() });
}

export function useUnreadCount(): number {
  const { inbox } = useServices();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: () => inbox.list(),
    select: countUnread,
  });
  return unreadCount;
}

function countUnread(entries: InboxEntry[]): number {
  return entries.filter((entry) => !entry.isRead).length;
}
