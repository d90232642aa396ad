import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../support/scratch';

const OUTPUT = path.join(ROOT, '.cache/release');

const filesOf = (platform, ending) => {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(path.join(folder, name), 'utf8'));
};

beforeAll(() => {
  const { BILLING_ADAPTER, EXPO_PUBLIC_SUPABASE_URL, EXPO_PUBLIC_SUPABASE_KEY, NODE_ENV, ...env } =
    process.env;
  const flags = ['--platform', 'all', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT];
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: ROOT,
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });
}, 900_000);

describe.each(['ios', 'android', 'web'])('the %s release bundle', (platform) => {
  test('holds the app and nothing from dev/, test/ or bench/', () => {
    const sources = filesOf(platform, '.map').flatMap((map) => JSON.parse(map).sources);
    const own = sources.filter((source) => !source.includes('node_modules'));
    expect(own).toContainEqual(expect.stringMatching(/plans\/storeAdapter\.js$/));
    expect(own.filter((source) => /^\/?(dev|test|bench)\//.test(source))).toEqual([]);
  });

  test('holds no login, secret key or development function', () => {
    const found = filesOf(platform, '.js')
      .join('')
      .match(/sb_secret_\w{8}|eyJ[\w-]{20,}\.eyJ|dev_choose_plan|fakeBilling|@ridgebook\.test/);
    expect(found?.[0]).toBeUndefined();
  });
});
