import type {
  LocationService,
  NetworkService,
  Permissible,
  PushService,
  ReminderService,
} from '~/services';
import { usePhone } from './phoneState';

const { getState, setState, subscribe } = usePhone;

/** A first request is granted. The panel can deny it. */
function permission(kind: 'location' | 'push'): Permissible {
  return {
    getPermission: async () => getState()[kind],
    async requestPermission() {
      if (getState()[kind] === 'denied') return 'denied';
      setState({ [kind]: 'granted' });
      return 'granted';
    },
  };
}

export const localNetwork: NetworkService = {
  isOnline: () => getState().online,
  subscribe: onChange => subscribe((now, before) => now.online !== before.online && onChange()),
};

export const localLocation: LocationService = {
  ...permission('location'),
  getPosition: async () => getState().position,
};

export const localReminder: ReminderService = {
  set: async reminder => void setState({ reminder }),
};

export const localPush: PushService = {
  ...permission('push'),
  getToken: async () => (getState().push === 'granted' ? getState().pushToken : null),
  onMessage: listener =>
    subscribe(({ tappedPush }, before) => {
      if (tappedPush && tappedPush.at !== before.tappedPush?.at)
        listener({ spotId: tappedPush.spotId, opened: true });
    }),
};
