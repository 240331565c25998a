import { onTestFinished, vi } from 'vitest';

/** The clock then stands still until the next call, or the test's end. */
export function aMinutePasses(): void {
  vi.setSystemTime(Date.now() + 60_000);
  onTestFinished(() => void vi.useRealTimers());
}
