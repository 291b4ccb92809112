import type { Request } from 'firebase-functions/https';
import { browserLocalPersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { DeviceService, FileService } from '~/services';
import { HOST } from '../addresses';
import { openEmulators } from '../standIns/backend';
import type { PlatformServices } from '../standIns/createDevApp';
import { testSignIn } from '../standIns/LoginChooser';
import { localNetwork } from '../standIns/phone';
import { usePhone } from '../standIns/phoneState';
import { BrowserMap } from './BrowserMap';
import { BrowserMomentPicker } from './BrowserMomentPicker';

const record = async (lastAction: string): Promise<void> => void usePhone.setState({ lastAction });

const device: DeviceService = {
  openSettings: () => record('Opened the device settings'),
  shareText: text => record(`Shared: ${text}`),
  openLink: url => record(`Opened ${url}`),
  // The stand-in provider agrees at once, and answers with the address that it would redirect to.
  authorize: async url => (await fetch(url, { headers: { accept: 'text/plain' } })).text(),
};

const files: FileService = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.oncancel = input.onchange = () =>
        resolve(
          Array.from(input.files ?? [], file => ({
            name: file.name,
            size: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          })),
        );
      input.click();
    }),
  async share({ name, mimeType, bytes }) {
    Object.assign(document.createElement('a'), {
      download: name,
      href: URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType })),
    }).click();
  },
};

/** Offline cuts the app off from every emulator, as well as telling it so. */
function obeyOfflineSwitch(db: Firestore): void {
  const { fetch } = window;
  window.fetch = (request, options) => {
    const cut =
      !localNetwork.isOnline() &&
      (request instanceof Request ? request.url : String(request)).includes(HOST);
    return cut ? Promise.reject(new TypeError('Failed to fetch')) : fetch(request, options);
  };
  localNetwork.subscribe(() => (localNetwork.isOnline() ? enableNetwork(db) : disableNetwork(db)));
  if (!localNetwork.isOnline()) void disableNetwork(db);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => usePhone.setState({ online: event === 'online' }));
}

function followPanel(): void {
  window.addEventListener('storage', () => usePhone.persist.rehydrate());
  usePhone.subscribe((now, before) => {
    // On a phone, permissions change while the app is away, and it looks again on its return.
    if (now.location !== before.location || now.push !== before.push)
      document.dispatchEvent(new Event('visibilitychange'));
  });
}

export function browserServices(): PlatformServices {
  const backend = openEmulators(browserLocalPersistence, usePhone.getState().firestorePort);
  obeyOfflineSwitch(backend.db);
  followPanel();
  // The emulator keeps evaluating the listeners of a closed page, which slows down every write.
  window.addEventListener('pagehide', () => disableNetwork(backend.db));
  // A phone has no address bar to carry one rider's screen over to the next.
  const signIn = { ...testSignIn, forget: async () => history.replaceState(null, '', '/') };
  return { backend, signIn, files, device, MapView: BrowserMap, MomentPicker: BrowserMomentPicker };
}
