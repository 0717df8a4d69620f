import type { Rejection } from '../feeds/rowTypes.js';

/** Bounds memory on a huge file. Counts still cover every rejection. */
const MAX_LISTED_REJECTIONS = 10_000;

export interface RejectionLog {
  rejectedCount: number;
  rejectedCountsByCode: Record<string, number>;
  /** At most `MAX_LISTED_REJECTIONS`. */
  rejections: Rejection[];
}

export function createRejectionLog(): RejectionLog {
  return { rejectedCount: 0, rejectedCountsByCode: {}, rejections: [] };
}

export function addRejection(log: RejectionLog, rejection: Rejection): void {
  log.rejectedCount += 1;
  log.rejectedCountsByCode[rejection.code] = (log.rejectedCountsByCode[rejection.code] ?? 0) + 1;
  if (log.rejections.length < MAX_LISTED_REJECTIONS) log.rejections.push(rejection);
}
