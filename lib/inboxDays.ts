import dayjs from 'dayjs';

import { INBOX_STRINGS } from '@/constants/strings/inbox';

import { formatDate } from './format/dates';

/** Puts a heading before the first of each day's `items`, which are newest first. */
export function insertDayHeadings<Item extends { receivedAt: string }>(
  items: Item[],
  now: Date,
): (Item | string)[] {
  return items.flatMap((item, index) => {
    const previousItem = items[index - 1];
    const isSameDay = previousItem && dayjs(item.receivedAt).isSame(previousItem.receivedAt, 'day');
    return isSameDay ? [item] : [formatDayHeading(item.receivedAt, now), item];
  });
}

function formatDayHeading(time: string, now: Date): string {
  const today = dayjs(now);
  if (today.isSame(time, 'day')) return INBOX_STRINGS.today;
  if (today.subtract(1, 'day').isSame(time, 'day')) return INBOX_STRINGS.yesterday;
  return formatDate(time, now);
}
