const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60 * 60 * 1000;

/**
 * Returns the wait in milliseconds after `failureCount` consecutive failures. The
 * jitter keeps phones from returning together after an outage.
 */
export function computeBackoffDelay(failureCount: number): number {
  const upperBound = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return upperBound * (0.5 + Math.random() / 2);
}
