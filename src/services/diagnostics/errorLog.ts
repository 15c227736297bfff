import { type Timestamp, toTimestamp } from '@/domain/time/timestamps';

const MAX_ENTRY_COUNT = 50;
const MAX_MESSAGE_LENGTH = 400;
/** System errors quote their arguments: coordinates, and links with a phone number or message. */
const PRIVATE_DATA_PATTERN = /\d+\.\d{3,}|\b(?:tel|sms):\S+/g;

interface LogEntry {
  lastTime: Timestamp;
  count: number;
}

/** In memory only, keyed by text so that a repeating error does not displace the others. */
const entries = new Map<string, LogEntry>();

/** `operation` is a fixed name, and `error` must not be one that quotes the user's text. */
export function logError(operation: string, error: unknown): void {
  const message = String(error).slice(0, MAX_MESSAGE_LENGTH);
  const text = `${operation}: ${message.replace(PRIVATE_DATA_PATTERN, '[redacted]')}`;
  const count = (entries.get(text)?.count ?? 0) + 1;
  entries.delete(text);
  entries.set(text, { lastTime: toTimestamp(Date.now()), count });
  const [oldestText] = entries.keys();
  if (entries.size > MAX_ENTRY_COUNT && oldestText) entries.delete(oldestText);
}

/** Returns a rejection handler that logs the error and resolves to null. */
export function createErrorLogger(operation: string): (error: unknown) => null {
  return (error) => {
    logError(operation, error);
    return null;
  };
}

/** One line per distinct error, oldest first. */
export function getErrorLogLines(): string[] {
  return [...entries].map(
    ([text, { lastTime, count }]) => `${lastTime} (${count}×) ${text.replace(/\s+/g, ' ')}`,
  );
}

export function clearErrorLog(): void {
  entries.clear();
}
