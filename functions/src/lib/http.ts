import { SECOND } from '~/domain/time';

const DEFAULT_TIMEOUT_MS = 20 * SECOND;

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    host: string,
  ) {
    super(`Request to ${host} failed with HTTP status ${status}`);
  }
}

interface RequestOptions extends Omit<RequestInit, 'headers' | 'signal'> {
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Throws `HttpStatusError` for a non-2xx status. `timeoutMs` includes reading the body. */
export async function sendRequest(
  url: string,
  { headers, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: RequestOptions = {},
): Promise<Response> {
  const response = await fetch(url, {
    ...options,
    headers: { 'user-agent': 'Rigcall', ...headers },
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.ok) return response;
  await response.body?.cancel();
  throw new HttpStatusError(response.status, new URL(url).host);
}
