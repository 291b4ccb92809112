import { useAction, type Action } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { showToast } from '~/hooks/useToast';
import { useServices } from '~/services';
import { connectGarmin } from '../api/connectGarmin';

export function useConnectGarmin(): Action<[]> {
  const { call } = useRider();
  const { device } = useServices();
  return useAction(async () => {
    await connectGarmin(call, device);
    showToast('Garmin connected. New sessions arrive on their own.');
  });
}
