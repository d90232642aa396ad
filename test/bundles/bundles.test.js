import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { buildWebRelease, exportApp } from '../support/builds';
import { scratchFolder } from '../support/scratch';

const [phones, web] = [scratchFolder(), scratchFolder()];

const filesOf = (platform, ending) => {
  const folder = path.join(platform === 'web' ? web : phones, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(path.join(folder, name), 'utf8'));
};

beforeAll(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  exportApp(phones, [...platforms, '--no-bytecode', '--no-minify', '--source-maps']);
  buildWebRelease(web, ['--source-maps']);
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
