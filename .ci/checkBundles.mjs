// Exports the production entry point for both platforms, then checks its sources and its size.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_SIZE_BYTES = 6_500_000;

execSync('npx expo export --platform ios --platform android --source-maps', {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  },
});

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
const sumSizes = (paths) =>
  [...new Set(paths)].reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
const formatSize = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  assert.ok(
    sources.includes('/client/index.ts'),
    `The ${platform} source map lacks client/index.ts`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|client\/testing)\//.test(source)),
    [],
  );

  const bytecodeSize = sumSizes([bundle]);
  const assetSize = sumSizes(assets.map(({ path }) => path));
  console.log(
    `${platform}: ${formatSize(bytecodeSize)} of bytecode, ${formatSize(assetSize)} of assets`,
  );
  assert.ok(
    bytecodeSize + assetSize <= MAX_SIZE_BYTES,
    `The ${platform} export exceeds ${formatSize(MAX_SIZE_BYTES)}`,
  );
}
