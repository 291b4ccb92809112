import '~/dev/runner/environment';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '~/domain/time';

const MAX_BYTECODE_BYTES = 9e6;
const outputDirectory = mkdtempSync(join(tmpdir(), 'rigcall-export-'));
const plistPath = join(outputDirectory, 'GoogleService-Info.plist');

const env = {
  ...process.env,
  NODE_ENV: 'production',
  APP_ID: 'org.rigcall.test',
  GOOGLE_SERVICES_JSON: join(outputDirectory, 'google-services.json'),
  GOOGLE_SERVICES_PLIST: plistPath,
  GOOGLE_MAPS_ANDROID_KEY: 'test-maps-key',
};

function runExpo(...args) {
  return execFileSync('expo', args, { env, encoding: 'utf8', stdio: 'pipe' });
}

function findBundleFile(platform, extension) {
  const directory = join('dist/_expo/static/js', platform);
  return join(
    directory,
    readdirSync(directory).find(name => name.endsWith(extension)),
  );
}

beforeAll(() => {
  writeFileSync(
    plistPath,
    '<plist><dict><key>REVERSED_CLIENT_ID</key><string>test.client</string></dict></plist>',
  );
  writeFileSync(env.GOOGLE_SERVICES_JSON, '{}');
}, MINUTE);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the production export', () => {
  // The Hermes compiler has no Linux build for Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

  beforeAll(() => {
    runExpo(
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    );
  }, 20 * MINUTE);

  test.each(['ios', 'android'])(
    'for %s has the native services and nothing from dev, test or the server',
    platform => {
      const { sources } = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8'));
      const paths = sources.map(source => source.replace(process.cwd(), ''));
      expect(paths).toContain('/services/native/NativeMap.tsx');
      expect(
        paths.filter(path => /^\/(dev|test|functions|scripts|node_modules\/leaflet)\//.test(path)),
      ).toEqual([]);
    },
  );

  test.each(['ios', 'android'])('for %s is smaller than 9 MB', platform => {
    expect(
      statSync(findBundleFile(platform, hasHermesCompiler ? '.hbc' : '.js')).size,
    ).toBeLessThan(MAX_BYTECODE_BYTES);
  });
});

describe('the native configuration', () => {
  let ios;
  let android;

  beforeAll(() => {
    ({ ios, android } = JSON.parse(
      runExpo('config', '--type', 'introspect', '--json'),
    )._internal.modResults);
  });

  test('iOS has a usage description for foreground location only', () => {
    expect(Object.keys(ios.infoPlist).filter(key => key.startsWith('NSLocation'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('iOS registers the URL schemes of the app and of Google sign-in', () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining(['rigcall', 'test.client']),
    );
  });

  test('iOS has the push entitlement', () => {
    expect(ios.entitlements).toHaveProperty('aps-environment');
  });

  test('Android has the maps key', () => {
    expect(JSON.stringify(android.manifest)).toContain('test-maps-key');
  });
});
