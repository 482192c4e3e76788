/** 3725 → `1:02:05`. */
export function showDuration(seconds: number): string {
  const whole = Math.floor(seconds);
  const pad = (part: number): string => String(part % 60).padStart(2, '0');
  return `${Math.floor(whole / 3600)}:${pad(Math.floor(whole / 60))}:${pad(whole)}`;
}

/** Rounds down like an odometer, so that a ride which is too short to save never reads 0.50. */
export function showOdometer(km: number): string {
  return (Math.floor(Math.round(km * 1000) / 10) / 100).toFixed(2);
}
