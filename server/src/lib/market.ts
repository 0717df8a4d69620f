/** The one currency and time zone that a server serves. */
export interface Market {
  /** ISO 4217 code. */
  currency: string;
  /** IANA time zone name. */
  timeZone: string;
  /** Number of decimals in a price: 2 for SAR, 3 for OMR. */
  fractionDigits: number;
}

export function createMarket(currency: string, timeZone: string): Market {
  const currencyFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits = 2 } = currencyFormat.resolvedOptions();
  return { currency, timeZone, fractionDigits: maximumFractionDigits };
}
