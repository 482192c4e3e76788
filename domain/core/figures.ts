/** 23800 → `23,800`, with at most `decimals` places and no trailing zeros. */
export function groupDigits(value: number, decimals = 0): string {
  const [whole = '', fraction] = String(Number(value.toFixed(decimals))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export function yuan(amount: number): string {
  return `¥${groupDigits(amount)}`;
}

export function kilometres(distance: number, decimals = 0): string {
  return `${groupDigits(distance, decimals)} km`;
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** Inclusive bounds; a missing one is open. */
export interface Bounds {
  min?: number;
  max?: number;
}
