import { beforeEach, vi } from 'vitest';

import { setUpTestContext } from '../testContext.js';

/** Like `setUpTestContext`, with the clock at the real time, which the processes read. */
export function setUpFaultContext() {
  const context = setUpTestContext();
  beforeEach(() => context.setNow(new Date()));
  return context;
}

export async function waitUntil(isReady: () => boolean | Promise<boolean>) {
  await vi.waitUntil(isReady, { timeout: 90_000 });
}
