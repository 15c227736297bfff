import type { BrowserContext, Page } from '@playwright/test';

import type { SourceServer } from '../dev/sources/sourceServer';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' };

export function isExternalUrl(url: URL): boolean {
  return url.hostname !== '127.0.0.1';
}

/** Answers all of a browser's external requests from `server`, and returns their growing list. */
export async function routeToSourceServer(target: Page | BrowserContext, server: SourceServer) {
  const requests: { url: string; headers: Record<string, string>; body: string }[] = [];
  await target.route(isExternalUrl, async (route, request) => {
    const entry = {
      url: request.url(),
      headers: request.headers(),
      body: request.postData() ?? '',
    };
    requests.push(entry);
    const response = await server.answerRequest(entry.url, entry).catch(() => null);
    if (!response) return route.abort();
    return route.fulfill({ ...response, headers: { ...response.headers, ...CORS_HEADERS } });
  });
  return requests;
}
