import type { SourceErrorCode } from '@/domain/status/sourceHealth';

export class SourceError extends Error {
  constructor(
    readonly code: SourceErrorCode,
    message: string,
    readonly details: { status?: number; retryAfterMs?: number; body?: string } = {},
  ) {
    super(message);
  }
}

/** Any other exception comes from a reader that met a response it could not handle. */
export function toSourceError(error: unknown): SourceError {
  return error instanceof SourceError ? error : new SourceError('unreadable', String(error));
}
