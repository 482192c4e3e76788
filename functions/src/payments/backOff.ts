import { clamp } from 'es-toolkit';
import { HOUR, SECOND } from '../../../domain/core/time';

/** When to ask the gateway again: on every run of the job at first, and less often as the matter ages. */
export function nextTryAt(createdAt: number, now: number): number {
  return now + clamp(Math.round((now - createdAt) / 20), 30 * SECOND, 6 * HOUR);
}
