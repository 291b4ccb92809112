import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import express, { static as serveStatic } from 'express';
import { APP_URL, HOST, PORTS } from '../addresses';
import { DEV_DIR, RUN_DIR, startProcess, waitUntil } from './processes';

/** Starts Metro with Fast Refresh, and waits for the first bundle. */
export async function startMetro(): Promise<void> {
  // Binds to IPv4 loopback, whichever address the machine lists first for localhost.
  const env = { BROWSER: 'none', CI: '0', NODE_OPTIONS: '--dns-result-order=ipv4first' };
  startProcess('bundler', 'expo', ['start', '--localhost', '--port', String(PORTS.app)], env);
  await waitUntil('the bundler', async () => (await fetch(APP_URL)).ok);
  const [, scriptPath] =
    /src="([^"]+\.bundle[^"]*)"/.exec(await (await fetch(APP_URL)).text()) ?? [];
  const response = await fetch(`${APP_URL}${scriptPath}`);
  await response.arrayBuffer();
  if (!response.ok)
    throw new Error(
      `Bundling failed with HTTP status ${response.status}. See dev/.run/bundler.log.`,
    );
}

/** Exports the dev entry with production optimizations, and serves the static files. */
export async function serveExport(): Promise<void> {
  const outputDirectory = join(RUN_DIR, 'web');
  await promisify(execFile)(
    'expo',
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIR },
  );
  express()
    .use(serveStatic(outputDirectory))
    .use((_, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(PORTS.app, HOST);
}
