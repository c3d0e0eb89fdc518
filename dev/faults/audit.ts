export interface AuditResult {
  /** Answers and files that the app reported as saved. */
  savedCount: number;
  lostCount: number;
  duplicatedCount: number;
  changedCount: number;
}

/**
 * Compares fingerprints of answers and files. A write that was `attempted` but interrupted before it was
 * `acknowledged` may or may not be `stored`; anything stored that was never attempted has been changed.
 */
export function auditDelivery(items: {
  attempted: string[];
  acknowledged: string[];
  stored: string[];
}): AuditResult {
  const { attempted, acknowledged, stored } = items;
  return {
    savedCount: acknowledged.length,
    lostCount: acknowledged.filter((item) => !stored.includes(item)).length,
    duplicatedCount: stored.length - new Set(stored).size,
    changedCount: stored.filter((item) => !attempted.includes(item)).length,
  };
}
