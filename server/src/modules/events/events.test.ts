import { expect, test } from 'vitest';

import { createTestDevice } from '../../../test/deviceFactories.js';
import { createTestApi } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { events } from '../../db/schema/events.js';
import { pruneEvents } from './events.js';

const context = setUpTestContext();

function postScreenView(occurredAt: string) {
  return createTestApi(context)
    .post('/events')
    .send({ events: [{ type: 'screen_view', screen: 'deals', occurredAt }] })
    .expect(204);
}

const listEvents = () => context.database.select().from(events);

test('an event is stored as a type, a subject and a time, without the device id', async () => {
  const device = createTestDevice(context);
  const occurredAt = '2027-03-01T08:00:00Z';

  await device.api.post('/events').send({
    events: [
      { type: 'screen_view', screen: 'radar', occurredAt, deviceId: device.id },
      { type: 'buy_tap', productId: '7', occurredAt },
    ],
  });

  expect(await listEvents()).toEqual([
    { type: 'screen_view', screen: 'radar', productId: null, occurredAt: new Date(occurredAt) },
    { type: 'buy_tap', screen: null, productId: '7', occurredAt: new Date(occurredAt) },
  ]);
});

test.each([
  ['0000-01-01T00:00:00+23:59', '2026-12-01T09:00:00Z'],
  ['9999-12-31T23:59:59-23:59', '2027-03-01T09:00:00Z'],
  ['2027-03-01T08:00:00.123456789+03:00', '2027-03-01T05:00:00.123Z'],
])('the time %s is stored as %s', async (occurredAt, storedTime) => {
  await postScreenView(occurredAt);

  expect(await listEvents()).toMatchObject([{ occurredAt: new Date(storedTime) }]);
});

test('pruning deletes only the events older than 90 days', async () => {
  await postScreenView('2027-02-28T09:00:00Z');
  await postScreenView('2027-03-01T09:00:00Z');
  context.advanceDays(90);

  await pruneEvents(context);

  expect(await listEvents()).toMatchObject([{ occurredAt: new Date('2027-03-01T09:00:00Z') }]);
});
