const MAX_URL_LENGTH = 2000;

/**
 * Returns `text` as an http(s) URL, or null for any other scheme. A root-relative path is
 * resolved against `origin`.
 */
export function parseWebUrl(text: string | null | undefined, origin?: string): string | null {
  const trimmed = text?.trim() ?? '';
  const url = origin && /^\/(?!\/)/.test(trimmed) ? origin + trimmed : trimmed;
  if (url.length > MAX_URL_LENGTH || !/^https?:\/\/[^\s/]/i.test(url)) return null;
  return url.replace(/\s/g, encodeURIComponent);
}
