import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '~/domain/time';

export const DEV_DIR = join(__dirname, '..');
export const RUN_DIR = join(DEV_DIR, '.run');

const children = new Set<ChildProcess>();
let stopping = false;

function signalGroup({ pid }: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (pid) process.kill(-pid, signal);
  } catch {
    // It has gone already.
  }
}

/** Stops everything that was started, then exits. */
export async function shutDown(code: number, why?: unknown): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (why) console.error(why instanceof Error ? why.message : why);
  await Promise.all(
    [...children].map(async child => {
      signalGroup(child, 'SIGINT');
      await Promise.race([once(child, 'exit'), sleep(15 * SECOND)]);
      signalGroup(child, 'SIGKILL');
    }),
  );
  process.exit(code);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));

/** Starts a server in a process group of its own, with its output in dev/.run/NAME.log. */
export function startProcess(
  name: string,
  command: string,
  args: string[],
  env: Record<string, string> = {},
): void {
  mkdirSync(RUN_DIR, { recursive: true });
  const log = join(RUN_DIR, `${name}.log`);
  const output = openSync(log, 'w');
  const child = spawn(command, args, {
    cwd: DEV_DIR,
    detached: true,
    stdio: ['ignore', output, output],
    env: { ...process.env, ...env },
  });
  children.add(child);
  for (const event of ['exit', 'error']) {
    child.once(event, () => {
      children.delete(child);
      void shutDown(1, `The ${name} stopped. See ${relative('.', log)}.`);
    });
  }
}

export async function waitUntil(what: string, check: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + 5 * MINUTE;
  while (!(await check().catch(() => false))) {
    if (Date.now() > deadline)
      throw new Error(`Gave up waiting for ${what}. See the logs in dev/.run/.`);
    await sleep(200);
  }
}
