// Runs a command against the emulators and the app: those of `npm run dev` if it is running,
// otherwise a set of its own.
import { spawn } from 'node:child_process';
import { shutDown } from '~/dev/runner/processes';
import { isStackRunning, startStack } from '~/dev/runner/stack';

async function run([command, ...args]: string[]) {
  if (!(await isStackRunning())) await startStack({ watch: false });
  spawn(command, args, { stdio: 'inherit' })
    .on('exit', code => shutDown(code ?? 1))
    .on('error', error => shutDown(1, error));
}

run(process.argv.slice(2)).catch(error => shutDown(1, error));
