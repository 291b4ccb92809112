import { z } from 'zod';
import { SECOND } from '~/domain/time';
import { HttpStatusError, sendRequest } from '../lib/http';

export const GARMIN_URLS = {
  authorizeUrl: 'https://connect.garmin.com/oauth2Confirm',
  tokenUrl: 'https://diauth.garmin.com/di-oauth2-service/oauth/token',
  apiUrl: 'https://apis.garmin.com/partner-gateway/rest',
};

export const EXPORT_PERMISSION = 'ACTIVITY_EXPORT';

export const garminCredentialsSchema = z.object({
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  /** The last path segment of the webhook URL. Garmin does not sign its requests. */
  webhookSecret: z.string().min(24),
  /** The URL of the `garminCallback` function. */
  redirectUrl: z.url(),
});
export type GarminSettings = z.infer<typeof garminCredentialsSchema> & typeof GARMIN_URLS;

export interface GarminTokens {
  accessToken: string;
  refreshToken: string;
  issuedAt: number;
  expiresAt: number;
}

export interface GarminClient {
  settings: GarminSettings;
  exchangeCode(code: string, codeVerifier: string, now: number): Promise<GarminTokens>;
  /** Invalidates `refreshToken`. The caller must store the returned tokens. */
  refreshTokens(refreshToken: string, now: number): Promise<GarminTokens>;
  fetchUserId(accessToken: string): Promise<string>;
  hasExportPermission(accessToken: string): Promise<boolean>;
  deleteRegistration(accessToken: string): Promise<void>;
}

/** Garmin rejected the user's token or grant. A retry cannot succeed. */
export class AccessRevokedError extends Error {}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});
const permissionsSchema = z.union([
  z.array(z.string()),
  z.object({ permissions: z.array(z.string()) }).transform(body => body.permissions),
]);

function throwRequestError(error: unknown, revokedStatuses: number[]): never {
  throw error instanceof HttpStatusError && revokedStatuses.includes(error.status)
    ? new AccessRevokedError(error.message)
    : error;
}

export function createGarminClient(settings: GarminSettings): GarminClient {
  async function requestTokens(grant: Record<string, string>, now: number): Promise<GarminTokens> {
    const body = new URLSearchParams({
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
      ...grant,
    });
    const response = await sendRequest(settings.tokenUrl, { method: 'POST', body }).catch(error =>
      throwRequestError(error, [400]),
    );
    const tokens = tokenResponseSchema.parse(await response.json());
    return {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      issuedAt: now,
      expiresAt: now + tokens.expires_in * SECOND,
    };
  }

  function callApi(method: string, path: string, accessToken: string): Promise<Response> {
    const headers = { authorization: `Bearer ${accessToken}` };
    return sendRequest(settings.apiUrl + path, { method, headers }).catch(error =>
      throwRequestError(error, [401, 403, 412]),
    );
  }

  return {
    settings,
    exchangeCode: (code, codeVerifier, now) =>
      requestTokens(
        {
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: settings.redirectUrl,
        },
        now,
      ),
    refreshTokens: (refreshToken, now) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }, now),
    async fetchUserId(accessToken) {
      const response = await callApi('GET', '/user/id', accessToken);
      return z.object({ userId: z.string() }).parse(await response.json()).userId;
    },
    async hasExportPermission(accessToken) {
      const response = await callApi('GET', '/user/permissions', accessToken);
      return permissionsSchema.parse(await response.json()).includes(EXPORT_PERMISSION);
    },
    async deleteRegistration(accessToken) {
      await callApi('DELETE', '/user/registration', accessToken);
    },
  };
}
