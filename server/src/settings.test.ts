import { expect, it } from 'vitest';

import { readApiSettings, readSettings } from './settings.js';

const DATABASE_URL = 'postgres://database.example/laqta';

it('defaults to the Saudi market on port 3000', () => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({
    PORT: 3000,
    MARKET_CURRENCY: 'SAR',
    MARKET_TIME_ZONE: 'Asia/Riyadh',
  });
});

it('has no default database', () => {
  expect(() => readSettings({})).toThrow('DATABASE_URL');
});

it('explains a database URL with an unescaped password', () => {
  expect(() =>
    readSettings({ DATABASE_URL: 'postgres://laqta:pa#ss@database.example/laqta' }),
  ).toThrow('percent-encode');
});

it('reads an empty variable as unset', () => {
  expect(readSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

it.each([
  ['MARKET_CURRENCY', 'RIYAL'],
  ['MARKET_TIME_ZONE', 'Riyadh'],
])('names an invalid %s and its value', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`${name}.*${value}`),
  );
});

it('requires a secret with a push gateway', () => {
  expect(() => readSettings({ DATABASE_URL, PUSH_GATEWAY_URL: 'https://push.example' })).toThrow(
    'PUSH_GATEWAY_SECRET',
  );
});

it('requires the public address for the API', () => {
  expect(() => readApiSettings({ DATABASE_URL })).toThrow('PUBLIC_BASE_URL');
});
