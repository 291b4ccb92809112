import { gzipSync } from 'node:zlib';
import { buildGpx } from './tracks';

export function importSamples(server, userId, samples, options = {}) {
  return server.callAs(userId, 'importFile', {
    gzipBase64: gzipSync(buildGpx(samples)).toString('base64'),
    ...options,
  });
}

/** Returns the `code` and `state` with which Garmin redirects back. */
export async function authorizeGarmin(server, userId) {
  const { authorizationUrl } = await server.callAs(userId, 'startGarminLink');
  const response = await fetch(authorizationUrl, { redirect: 'manual' });
  return Object.fromEntries(new URL(response.headers.get('location')).searchParams);
}

/** Returns the stand-in's Garmin account. */
export async function linkGarmin(server, userId) {
  await server.callAs(userId, 'finishGarminLink', await authorizeGarmin(server, userId));
  return server.garminState.accounts.at(-1);
}

/** Returns the HTTP status of the webhook's response. */
export async function postGarminWebhook(server, body, credentials = {}) {
  const { webhookSecret, clientId } = { ...server.garmin.settings, ...credentials };
  const headers = { 'content-type': 'application/json', 'garmin-client-id': clientId };
  return (
    await fetch(`${server.baseUrl}/${webhookSecret}`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    })
  ).status;
}
