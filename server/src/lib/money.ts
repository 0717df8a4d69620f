/**
 * An exact amount, as an integer count of thousandths of the major unit: 12.50 SAR is 12500.
 * One scale covers currencies with zero, two and three decimals.
 */
export type Money = number;

export const MONEY_SCALE = 1000;

/** Keeps `Money` times 200, the largest product in a price rule, a safe integer. */
export const MAX_PRICE_IN_MAJOR_UNITS = 10_000_000_000;

export function toMoney(majorUnits: number): Money {
  return Math.round(majorUnits * MONEY_SCALE);
}

/** Returns the size of a change, up or down, as a whole percentage of `oldPrice`. */
export function calculateChangePct(oldPrice: Money, newPrice: Money): number {
  // Rounds half up in integer arithmetic.
  return Math.floor((200 * Math.abs(newPrice - oldPrice) + oldPrice) / (2 * oldPrice));
}

export function toMajorUnits(amount: Money): number {
  return amount / MONEY_SCALE;
}

export function toMajorUnitsOrNull(amount: Money | null): number | null {
  return amount === null ? null : toMajorUnits(amount);
}
