import { finishGarminLinkContract, startGarminLinkContract } from '~/domain/garmin';
import { AUTHORIZED_LINK } from '~/domain/links';
import { Refusal } from '~/domain/refusal';
import type { Call } from '~/lib/call';
import type { DeviceService } from '~/services';

export async function connectGarmin(call: Call, device: DeviceService): Promise<void> {
  const { authorizationUrl } = await call(startGarminLinkContract, {});
  const redirectUrl = await device.authorize(authorizationUrl);
  const parameters = new URL(redirectUrl ?? AUTHORIZED_LINK).searchParams;
  const code = parameters.get('code');
  const state = parameters.get('state');
  if (!code || !state) throw new Refusal('Garmin was not connected.');
  await call(finishGarminLinkContract, { code, state });
}
