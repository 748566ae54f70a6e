// Checks the output of `npm run export:native -w apps/mobile`.
import assert from 'node:assert/strict';
import console from 'node:console';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(import.meta.dirname, '../apps/mobile/dist/_expo/static/js', platform);
  const bundlePath = join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => !name.endsWith('.map')),
  );
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const appSources = sources.filter(
    (source) => source.includes('apps/mobile/') && !source.includes('node_modules'),
  );

  console.log(`${platform}: ${size} bytes, ${appSources.length} app modules`);
  assert.ok(appSources.length > 0, `The ${platform} source map lists no app module`);
  assert.deepEqual(
    appSources.filter((source) => /apps\/mobile\/(dev|test)\//.test(source)),
    [],
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
