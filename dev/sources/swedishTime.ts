import { HOUR_MS } from '@/domain/time/durations';
import { getSwedishOffsetMs } from '@/domain/time/timestamps';

/** "2027-01-08T19:05:00+01:00" */
export function formatSwedishIsoTime(epochMs: number): string {
  const offsetMs = getSwedishOffsetMs(epochMs);
  return `${new Date(epochMs + offsetMs).toISOString().slice(0, 19)}+0${offsetMs / HOUR_MS}:00`;
}
