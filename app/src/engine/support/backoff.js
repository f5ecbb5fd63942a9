/** Doubles with each failure. Jitter keeps phones from returning in step after an outage. */
export const backoffMs = (failures, { firstMs, maxMs }) =>
  Math.min(maxMs, firstMs * 2 ** (failures - 1)) * (1 - Math.random() / 4);
