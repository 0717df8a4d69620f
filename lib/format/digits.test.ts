import * as digitPreference from './digitPreference';
import { localizeDigits } from './digits';

const SERVER_TEXT = 'جوال 5G: خصم ١٠٪، بسعر ٤٤٩٫٥٠';

afterEach(() => jest.restoreAllMocks());

test('server text is unchanged on a device that prefers Arabic-Indic digits', () => {
  expect(localizeDigits(SERVER_TEXT)).toBe(SERVER_TEXT);
});

test('server text gets Latin digits and signs on a device that prefers them', () => {
  jest.spyOn(digitPreference, 'prefersArabicIndicDigits').mockReturnValue(false);

  expect(localizeDigits(SERVER_TEXT)).toBe('جوال 5G: خصم 10%، بسعر 449.50');
});
