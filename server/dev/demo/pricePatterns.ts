import type { Random } from './random.js';

/** A run of days at one price. Ratios are relative to the listing's regular price. */
export interface Phase {
  /** The last phase of a pattern has none: it lasts until the cycle ends. */
  dayCount?: number;
  ratio: number;
  advertisedRatio?: number;
}

/** `discount` is the fraction that the store advertises. */
export type PricePattern = (random: Random, discount: number) => Phase[];

/** Over 30 days near the regular price, so that the previous sale is outside the reference window. */
function buildRegularPhases(random: Random): Phase[] {
  const firstDayCount = random.drawInteger(5, 12);
  const secondDayCount = random.drawInteger(4, 9);
  const thirdDayCount = random.drawInteger(3, 7);
  return [
    { dayCount: firstDayCount, ratio: random.drawNumber(1, 1.05) },
    { dayCount: secondDayCount, ratio: random.drawNumber(1.03, 1.12) },
    { dayCount: thirdDayCount, ratio: 0.98 },
    { dayCount: 31 - firstDayCount - secondDayCount - thirdDayCount, ratio: 1 },
  ];
}

/** A real sale, then a further cut without an advertised old price. */
const buildSale: PricePattern = (random, discount) => [
  ...buildRegularPhases(random),
  { dayCount: random.drawInteger(20, 30), ratio: 1 - discount * 0.65, advertisedRatio: 1 },
  { ratio: 1 - discount },
];

/** A real clearance that deepens in steps, to beyond `discount`. */
const buildMarkdown: PricePattern = (random, discount) => [
  ...buildRegularPhases(random),
  { dayCount: random.drawInteger(4, 10), ratio: 1 - discount * 0.6, advertisedRatio: 1 },
  { dayCount: random.drawInteger(14, 20), ratio: 1 - discount * 1.08, advertisedRatio: 1 },
  { ratio: (1 - discount * 1.08) * 0.92 },
];

/** A short rise, then "cuts" from it down to `saleRatio`. */
function buildRiseAndCut(random: Random, discount: number, saleRatio: number): Phase[] {
  const advertisedRatio = saleRatio / (1 - discount);
  return [
    { dayCount: random.drawInteger(12, 18), ratio: random.drawNumber(1, 1.06) },
    { dayCount: random.drawInteger(16, 20), ratio: 1 },
    { dayCount: random.drawInteger(6, 12), ratio: advertisedRatio },
    { dayCount: random.drawInteger(5, 14), ratio: (1 + saleRatio) / 2, advertisedRatio },
    { ratio: saleRatio, advertisedRatio },
  ];
}

const buildOverstatedSale: PricePattern = (random, discount) =>
  buildRiseAndCut(random, discount, 1 - discount * random.drawNumber(0.25, 0.5));

const buildEmptySale: PricePattern = (random, discount) => buildRiseAndCut(random, discount, 1);

/** A permanent old price that nobody ever paid, above small real changes. */
const buildInflatedListPrice: PricePattern = (random, discount) => {
  const saleRatio = 1 - discount * random.drawNumber(0.2, 0.4);
  const phases = [
    { dayCount: random.drawInteger(10, 16), ratio: 1 },
    { dayCount: random.drawInteger(10, 16), ratio: random.drawNumber(1.03, 1.08) },
    { dayCount: random.drawInteger(14, 20), ratio: (1 + saleRatio) / 2 },
    { ratio: saleRatio },
  ];
  return phases.map((phase) => ({ ...phase, advertisedRatio: saleRatio / (1 - discount) }));
};

export const buildFlatPrice: PricePattern = (_random, discount) => [
  { ratio: 1, advertisedRatio: 1 / (1 - discount) },
];

/** Each entry is equally likely. */
export const CHANGING_PATTERNS = [
  ...Array<PricePattern>(6).fill(buildSale),
  ...Array<PricePattern>(4).fill(buildMarkdown),
  ...Array<PricePattern>(3).fill(buildOverstatedSale),
  ...Array<PricePattern>(2).fill(buildEmptySale),
  ...Array<PricePattern>(3).fill(buildInflatedListPrice),
];
