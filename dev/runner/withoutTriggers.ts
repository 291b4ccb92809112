import { HOST, PORTS } from '../addresses';

/** For loading in bulk: the emulator would run the triggers one document at a time. */
export async function withoutTriggers(load: () => Promise<unknown>): Promise<void> {
  const turn = (way: string): Promise<Response> =>
    fetch(`http://${HOST}:${PORTS.hub}/functions/${way}BackgroundTriggers`, { method: 'PUT' });
  await turn('disable');
  try {
    await load();
  } finally {
    await turn('enable');
  }
}
