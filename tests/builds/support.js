const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after } = require('node:test');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns a directory that is deleted after the tests of the calling file. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ajour-build-'));
  after(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs an installed package's command and returns its output. */
function runCommand(commandLine, { cwd = PROJECT_DIRECTORY, env = {} } = {}) {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    cwd,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

module.exports = { PROJECT_DIRECTORY, createTemporaryDirectory, runCommand };
