import '~/dev/runner/environment';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import uniq from 'lodash/uniq';
import { MINUTE } from '~/domain/time';

const installDirectory = mkdtempSync(join(tmpdir(), 'rigcall-functions-'));

function evaluateInBundle(expression, providerSecrets = {}) {
  const script = `const { rigcall } = require('.'); Promise.resolve(${expression}).then(value => console.log(JSON.stringify(value)))`;
  const env = { ...process.env, PROVIDER_SECRETS: JSON.stringify(providerSecrets) };
  return JSON.parse(
    execFileSync('node', ['-e', script], {
      cwd: installDirectory,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
}

const CALL_SERVER_TIME = "rigcall.serverTime.run({ data: {}, auth: { uid: 'ana', token: {} } })";

beforeAll(() => {
  execFileSync('npm', ['run', 'functions:build']);
  for (const name of ['package.json', 'lib'])
    cpSync(join('functions', name), join(installDirectory, name), { recursive: true });
  execFileSync('npm', ['install', '--no-offline', '--no-audit', '--ignore-scripts'], {
    cwd: installDirectory,
    stdio: 'pipe',
  });
}, 10 * MINUTE);

afterAll(() => rmSync(installDirectory, { recursive: true }));

test('the bundle answers a callable from a directory outside the checkout', () => {
  expect(Math.abs(evaluateInBundle(CALL_SERVER_TIME) - Date.now())).toBeLessThan(MINUTE);
});

test('every function is bound to the provider secrets', () => {
  const secretNames = evaluateInBundle(
    'Object.values(rigcall).map(fn => fn.__endpoint.secretEnvironmentVariables[0].key)',
  );
  expect(uniq(secretNames)).toEqual(['PROVIDER_SECRETS']);
});

test('an incomplete secret is named in the error', () => {
  expect(() => evaluateInBundle(CALL_SERVER_TIME, { garmin: {} })).toThrow('garmin.clientId');
});
