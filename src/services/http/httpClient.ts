import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';

import { SourceError } from './sourceError';
import { runWithTimeout, TimeoutError } from '../async/timeout';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_REPLY_BYTES = 20_000_000;
/** A longer Retry-After is shortened, so one faulty header cannot silence a source for days. */
export const MAX_RETRY_DELAY_MS = HOUR_MS;

export interface HttpRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

export interface HttpReply {
  status: number;
  headers: { get(name: string): string | null };
  body: string;
}

/** The part of the standard `fetch` that the app uses. */
export type HttpFetch = (
  url: string,
  request: HttpRequest & { signal: AbortSignal },
) => Promise<Omit<HttpReply, 'body'> & { text(): Promise<string> }>;

/** Resolves for 2xx and 304. Every other outcome rejects with a `SourceError`. */
export async function sendRequest(
  fetch: HttpFetch,
  url: string,
  request: HttpRequest = {},
): Promise<HttpReply> {
  const reply = await runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
    // The system's HTTP cache must revalidate: a cached reply would pass for a fresh one.
    const headers = { 'Cache-Control': 'max-age=0', ...request.headers };
    const response = await fetch(url, { ...request, headers, signal });
    assertReplySize(url, Number(response.headers.get('Content-Length')));
    const body = await response.text();
    assertReplySize(url, body.length);
    return { status: response.status, headers: response.headers, body };
  }).catch((error: unknown) => {
    if (error instanceof SourceError) throw error;
    const code = error instanceof TimeoutError ? 'timeout' : 'network';
    throw new SourceError(code, `Request to ${url} failed: ${String(error)}`);
  });

  const { status, body } = reply;
  if ((status >= 200 && status < 300) || status === 304) return reply;
  const retryAt = parseRetryAfter(reply.headers.get('Retry-After'));
  throw new SourceError('http', `${url} answered status=${status}`, { status, retryAt, body });
}

export function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new SourceError('unreadable', `Reply body is not JSON: ${body.slice(0, 80)}`);
  }
}

function assertReplySize(url: string, size: number): void {
  if (size > MAX_REPLY_BYTES) {
    throw new SourceError('tooLarge', `${url} sent size=${size}, limit=${MAX_REPLY_BYTES}`);
  }
}

/** Retry-After is either a number of seconds or an HTTP date. */
function parseRetryAfter(header: string | null): number | null {
  if (!header) return null;
  const now = Date.now();
  const retryAt = /^\s*\d+\s*$/.test(header)
    ? now + Number(header) * SECOND_MS
    : Date.parse(header);
  return Number.isNaN(retryAt) ? null : Math.min(retryAt, now + MAX_RETRY_DELAY_MS);
}
