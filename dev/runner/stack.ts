import './environment';
import { refreshForecasts } from '~/functions/src/weather/refreshForecasts';
import { refreshStations } from '~/functions/src/weather/refreshStations';
import { loadCatalogue } from '~/scripts/spots/loadCatalogue';
import { PROJECT_ID, STAND_INS_URL } from '../addresses';
import { seedDemo } from '../demo/seedDemo';
import { devServer } from '../server/devServer';
import { startEmulators } from './emulators';
import { checkPrerequisites } from './prerequisites';
import { startProcess, waitUntil } from './processes';
import { serveExport, startMetro } from './serveApp';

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
  await Promise.all([
    startBackend(watch),
    step('Bundling the app', watch ? startMetro : serveExport),
  ]);
}
