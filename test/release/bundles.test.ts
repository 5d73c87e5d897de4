import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '@/dev/sample/logins';

const read = (folder, ending) =>
  readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(path.join(folder, name), 'utf8'));

describe.each([
  ['server', 'dist/server'],
  ['web', 'dist/web/_expo/static/js/web', 'dist/web-maps'],
  ['iOS', 'dist/phones/_expo/static/js/ios'],
  ['Android', 'dist/phones/_expo/static/js/android'],
])('the %s bundle', (_name, folder, maps = folder) => {
  test('is made of no file from dev/, test/ or bench/', () => {
    const ours = read(maps, '.js.map')
      .flatMap((map) => JSON.parse(map).sources)
      .filter((source) => !source.includes('node_modules/'))
      .map((source) => source.replace(process.cwd(), '').replace(/^[./]+/, ''));
    expect(ours).toContain('domain/money.ts');
    expect(ours.filter((source) => /^(dev|test|bench)\/|\.test\./.test(source))).toEqual([]);
  });

  test('holds no sample login and no sandbox store', () => {
    const script = read(folder, '.js').join();
    const secrets = [SAMPLE_PASSWORD, ...Object.values(SAMPLE_LOGINS), 'Sandbox store'];
    expect(script.includes('pigeon_blood')).toBe(true);
    expect(secrets.filter((secret) => script.includes(secret))).toEqual([]);
  });
});

test('the served folder holds no source map', () => {
  const served = readdirSync('dist/web', { recursive: true });
  expect(served).toContain('index.html');
  expect(served.filter((name) => name.endsWith('.map'))).toEqual([]);
});

test('the web app’s first load is under a megabyte of compressed script', () => {
  const scripts = [...readFileSync('dist/web/index.html', 'utf8').matchAll(/<script src="(.+?)"/g)];
  const sizes = scripts.map(([, src]) => gzipSync(readFileSync(path.join('dist/web', src))).length);
  expect(sizes).not.toEqual([]);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2 ** 20);
});
