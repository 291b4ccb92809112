import type { Push } from '~/domain/push';
import { STAND_INS_URL } from './addresses';

/** Calls an endpoint of `createControlRoutes`, and returns its status line. */
export async function postControl(endpoint: string, body: object = {}): Promise<string> {
  const response = await fetch(`${STAND_INS_URL}/control/${endpoint}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST /control/${endpoint} failed with HTTP status ${response.status}`);
  return String(await response.json());
}

export async function fetchSentPushes(token: string): Promise<Push[]> {
  const response = await fetch(`${STAND_INS_URL}/control/pushes?${new URLSearchParams({ token })}`);
  return response.json();
}
