import { describe, expect, it } from 'vitest';

import { addStore, importItems, STORE_ID } from '../../../test/catalogFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { getImportSchedule } from './importSchedule.js';

const context = setUpTestContext();
const IMPORT_HOUR = 6;
const FEED_URL = 'https://store.example/feed';

function getSchedule() {
  return getImportSchedule(context, IMPORT_HOUR);
}

function advanceMinutes(minuteCount: number) {
  context.setNow(new Date(context.clock.getNow().getTime() + minuteCount * 60_000));
}

async function failImports(failureCount: number) {
  for (let index = 0; index < failureCount; index += 1) {
    const openRows = () => Promise.reject(new Error('HTTP 503'));
    await expect(importItems(context, [], { openRows })).rejects.toThrow();
  }
}

describe('getImportSchedule', () => {
  it.each([
    ['2027-03-02T02:59:00Z', []],
    ['2027-03-02T03:00:00Z', [STORE_ID]],
  ])(
    "makes an imported store due again at the hour on the market's clock: %s",
    async (now, dueStoreIds) => {
      await addStore(context, { feedUrl: FEED_URL });
      await importItems(context, [{}]);
      context.setNow(now);
      expect(await getSchedule()).toMatchObject({ dueStoreIds });
    },
  );

  it('catches up on a missed import before the next import hour', async () => {
    await addStore(context, { feedUrl: FEED_URL });
    await importItems(context, [{}]);
    context.setNow('2027-03-03T00:00:00Z');
    expect(await getSchedule()).toMatchObject({ dueStoreIds: [STORE_ID] });
  });

  it('skips disabled stores and stores without a feed URL', async () => {
    await addStore(context, { id: 'disabled', feedUrl: FEED_URL, isEnabled: false });
    await addStore(context, { id: 'manual' });
    expect(await getSchedule()).toEqual({ dueStoreIds: [], isDayComplete: true });
  });

  it('does not count an import of an earlier date', async () => {
    await addStore(context, { feedUrl: FEED_URL });
    await importItems(context, [{}], { date: '2027-02-28' });
    expect(await getSchedule()).toMatchObject({ dueStoreIds: [STORE_ID] });
  });

  it.each([
    [1, 5],
    [2, 10],
    [5, 80],
  ])('retries failure %i after %i minutes', async (failureCount, delayInMinutes) => {
    await addStore(context, { feedUrl: FEED_URL });
    await failImports(failureCount);

    advanceMinutes(delayInMinutes - 1);
    expect(await getSchedule()).toEqual({ dueStoreIds: [], isDayComplete: false });
    advanceMinutes(1);
    expect(await getSchedule()).toMatchObject({ dueStoreIds: [STORE_ID] });
  });

  it('gives a store up after six failures, which completes the day', async () => {
    await addStore(context, { feedUrl: FEED_URL });
    await failImports(6);
    advanceMinutes(300);
    expect(await getSchedule()).toEqual({ dueStoreIds: [], isDayComplete: true });
  });

  it('does not complete a day before its import hour', async () => {
    context.setNow('2027-03-02T02:00:00Z');
    expect(await getSchedule()).toMatchObject({ isDayComplete: false });
  });
});
