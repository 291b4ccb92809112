import './environment';
import { refreshForecasts } from '~/functions/src/weather/refreshForecasts';
import { refreshStations } from '~/functions/src/weather/refreshStations';
import { loadCatalogue } from '~/scripts/spots/loadCatalogue';
import { APP_URL, PORTS, PROJECT_ID, STAND_INS_URL } from '../addresses';
import { seedDemo } from '../demo/seedDemo';
import { devServer } from '../server/devServer';
import { startEmulators } from './emulators';
import { checkPrerequisites } from './prerequisites';
import { startProcess, waitUntil } from './processes';

export async function isStackRunning(): Promise<boolean> {
  const name = await fetch(`${STAND_INS_URL}/project`).then(
    reply => reply.text(),
    () => '',
  );
  return name === PROJECT_ID;
}

async function step(name: string, work: () => Promise<unknown>): Promise<void> {
  const startedAt = Date.now();
  console.log(`… ${name}`);
  await work();
  console.log(`✓ ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}

async function serveApp(watch: boolean): Promise<void> {
  // On IPv4 loopback, whichever address the machine lists first for localhost.
  const env = {
    BROWSER: 'none',
    CI: watch ? '0' : '1',
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  };
  startProcess(
    'bundler',
    'expo',
    [
      'start',
      '--localhost',
      '--port',
      String(PORTS.app),
      ...(watch ? [] : ['--no-dev', '--minify']),
    ],
    env,
  );
  await waitUntil('the bundler', async () => (await fetch(APP_URL)).ok);
  const [, script] = /src="([^"]+\.bundle[^"]*)"/.exec(await (await fetch(APP_URL)).text()) ?? [];
  const bundle = await fetch(`${APP_URL}${script}`);
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error('The app did not bundle. See dev/.run/bundler.log.');
}

async function startBackend(watch: boolean): Promise<void> {
  startProcess(
    'stand-ins',
    'tsx',
    watch ? ['watch', 'server/main.ts', '--schedules'] : ['server/main.ts'],
  );
  await step('Starting the Firebase emulators', () => startEmulators(watch));

  await step('Loading the spots', () => loadCatalogue(devServer.db));
  await waitUntil('the stand-in server', isStackRunning);
  await step('Fetching the weather', () =>
    Promise.all([refreshForecasts(devServer), refreshStations(devServer)]),
  );
  await step('Adding demo riders', () => seedDemo(devServer));
}

/** With `watch`, changes to the app, the functions and the rules apply as they are saved. */
export async function startStack({ watch }: { watch: boolean }): Promise<void> {
  await checkPrerequisites();
  await Promise.all([startBackend(watch), step('Bundling the app', () => serveApp(watch))]);
}
