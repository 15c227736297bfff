import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { SourceError } from './sourceError';
import { runWithTimeout, TimeoutError } from '../async/timeout';

/** The longest silence, before the headers or between two parts of the body. */
const IDLE_TIMEOUT_MS = 10 * SECOND_MS;
/** Ends a response that arrives too slowly ever to finish, which would block its source. */
const MAX_RESPONSE_DURATION_MS = 10 * MINUTE_MS;
const MAX_RESPONSE_BYTES = 20_000_000;

export interface HttpRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

type ResponseHeaders = Pick<Headers, 'get'>;

/** The part of the standard `fetch` that the app uses. */
export type HttpFetch = (
  url: string,
  request: HttpRequest & { signal: AbortSignal },
) => Promise<{ status: number; headers: ResponseHeaders; body: ReadableStream<Uint8Array> | null }>;

export interface HttpResponse {
  status: number;
  headers: ResponseHeaders;
  body: string;
  /** The server's time minus the phone's. NaN without a Date header. */
  clockOffsetMs: number;
}

/** Resolves for 2xx and 304. Every other outcome rejects with a `SourceError`. */
export type RequestSender = (url: string, request?: HttpRequest) => Promise<HttpResponse>;

interface SenderOptions {
  signal?: AbortSignal;
  /** Each request is held back until this resolves. */
  waitForTurn?(): Promise<unknown>;
}

export function createRequestSender(fetch: HttpFetch, options: SenderOptions = {}): RequestSender {
  return async (url, request = {}) => {
    await options.waitForTurn?.();
    const response = await fetchResponse(fetch, url, request, options.signal).catch(
      (error: unknown) => {
        if (error instanceof SourceError) throw error;
        const code = error instanceof TimeoutError ? 'timeout' : 'network';
        throw new SourceError(code, `Request to ${url} failed: ${String(error)}`);
      },
    );

    const { status, body } = response;
    if ((status >= 200 && status < 300) || status === 304) return response;
    const details = { status, body, retryAfterMs: parseRetryAfter(response) };
    throw new SourceError('http', `${url} responded with status=${status}`, details);
  };
}

async function fetchResponse(
  fetch: HttpFetch,
  url: string,
  request: HttpRequest,
  parentSignal: AbortSignal | undefined,
): Promise<HttpResponse> {
  if (parentSignal?.aborted) throw new Error('The request was cancelled');
  // The system's HTTP cache must revalidate: a cached response would pass for a fresh one.
  const headers = { 'Cache-Control': 'max-age=0', ...request.headers };
  return runWithTimeout(
    IDLE_TIMEOUT_MS,
    async (signal, restartTimer) => {
      const response = await fetch(url, { ...request, headers, signal });
      const clockOffsetMs = getServerTime(response.headers) - Date.now();
      assertResponseSize(url, Number(response.headers.get('Content-Length')));
      const body = response.body ? await readBody(url, response.body, restartTimer) : '';
      return { status: response.status, headers: response.headers, body, clockOffsetMs };
    },
    parentSignal,
  );
}

/** Reads the stream, since `response.text()` does not tell a slow body from a stalled one. */
async function readBody(
  url: string,
  stream: ReadableStream<Uint8Array>,
  onProgress: () => void,
): Promise<string> {
  const deadline = performance.now() + MAX_RESPONSE_DURATION_MS;
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  while (performance.now() < deadline) {
    onProgress();
    const { done, value: chunk } = await reader.read();
    if (done) return text + decoder.decode();
    byteCount += chunk.length;
    assertResponseSize(url, byteCount);
    text += decoder.decode(chunk, { stream: true });
  }
  throw new TimeoutError(`The body is unfinished after durationMs=${MAX_RESPONSE_DURATION_MS}`);
}

export function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // On Android, a connection lost mid-body can end the stream without an error.
    const code = /^\s*[[{]/.test(body) ? 'network' : 'unreadable';
    throw new SourceError(code, `Response body is not valid JSON: ${body.slice(0, 80)}`);
  }
}

function assertResponseSize(url: string, size: number): void {
  if (size > MAX_RESPONSE_BYTES) {
    throw new SourceError('tooLarge', `${url} sent size=${size}, limit=${MAX_RESPONSE_BYTES}`);
  }
}

/** A shared cache keeps the origin's Date and states the seconds since then in Age. */
function getServerTime(headers: ResponseHeaders): number {
  return Date.parse(headers.get('Date') ?? '') + (Number(headers.get('Age')) || 0) * SECOND_MS;
}

/** Retry-After is either a number of seconds or an HTTP date. */
function parseRetryAfter({ headers, clockOffsetMs }: HttpResponse): number {
  const header = headers.get('Retry-After')?.trim() ?? '';
  if (/^\d+$/.test(header)) return Number(header) * SECOND_MS;
  const delayMs = Date.parse(header) - Date.now() - (clockOffsetMs || 0);
  return delayMs > 0 ? delayMs : 0;
}
