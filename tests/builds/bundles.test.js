const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');

const { packages } = require('../../package-lock.json');
const { createTemporaryDirectory, runCommand } = require('./support');

const MAX_BYTECODE_BYTES = 8_000_000;
// The Hermes compiler has no build for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = createTemporaryDirectory();

function exportBundles() {
  const options = ['--source-maps', '--output-dir', outputDirectory, ...(hasCompiler ? [] : ['--no-bytecode'])];
  runCommand(['expo', 'export', ...options], { env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' } });
}

function readBundle(platform, suffix = '') {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
  return fs.readFileSync(path.join(outputDirectory, fileMetadata[platform].bundle + suffix));
}

function isDevelopmentSource(source) {
  const packagePath = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
  return packagePath ? packages[packagePath].dev : /^\/(dev|e2e|tests)\/|\/__tests__\//.test(source);
}

before(exportBundles);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle has nothing of dev/, the tests or the development dependencies`, () => {
    const { sources } = JSON.parse(readBundle(platform, '.map'));
    assert.ok(sources.includes('/src/registerApp.tsx'), 'the source map has an unexpected path format');
    assert.deepEqual(sources.filter(isDevelopmentSource), []);
  });

  test(
    `the ${platform} bundle is at most ${MAX_BYTECODE_BYTES} bytes of bytecode`,
    { skip: !hasCompiler },
    (context) => {
      const sizeBytes = readBundle(platform).length;
      context.diagnostic(`${sizeBytes} bytes`);
      assert.ok(sizeBytes <= MAX_BYTECODE_BYTES, `the bundle has ${sizeBytes} bytes`);
    },
  );
}
