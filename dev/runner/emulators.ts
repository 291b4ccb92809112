import { copyFileSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { context } from 'esbuild';
import { functionsBundle } from '~/scripts/functionsBundle';
import { functionUrl, PORTS, PROJECT_ID } from '../addresses';
import { DEV_DIR, RUN_DIR, startProcess, waitUntil } from './processes';

async function buildFunctions(watch: boolean): Promise<void> {
  const folder = join(RUN_DIR, 'functions');
  rmSync(folder, { recursive: true, force: true });
  const bundler = await context(
    functionsBundle(join(DEV_DIR, 'functions.ts'), join(folder, 'lib/index.js')),
  );
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
  copyFileSync(join(DEV_DIR, '../functions/package.json'), join(folder, 'package.json'));
  symlinkSync(join(DEV_DIR, '../node_modules'), join(folder, 'node_modules'));
}

/** A CLI configuration of its own, with no login and no message of the day to fetch. */
function quietConfigHome(): string {
  const home = join(RUN_DIR, 'config');
  mkdirSync(join(home, 'configstore'), { recursive: true });
  writeFileSync(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return home;
}

export async function startEmulators(watch: boolean): Promise<void> {
  await buildFunctions(watch);
  // With the inspector on, one worker takes the calls in turn. Without, each call at once is a process.
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--inspect-functions',
    String(PORTS.inspector),
  ];
  startProcess('emulators', 'firebase', args, {
    XDG_CONFIG_HOME: quietConfigHome(),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  });
  await waitUntil('the emulators', async () => {
    const reply = await fetch(functionUrl('serverTime'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"data":{}}',
    });
    return reply.status === 401;
  });
}
