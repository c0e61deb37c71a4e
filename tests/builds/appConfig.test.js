const assert = require('node:assert/strict');
const { test } = require('node:test');

const { getConfig } = require('expo/config');

const { PROJECT_DIRECTORY } = require('./support');

function readApiUrl(mode, variableValue) {
  Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: variableValue });
  return getConfig(PROJECT_DIRECTORY, { isPublicConfig: true, skipPlugins: true }).exp.extra.apiUrl;
}

test('a development build needs no server address', () => {
  assert.equal(readApiUrl('development', ''), '');
});

test("a release build has the server's address without a trailing slash", () => {
  assert.equal(readApiUrl('production', 'https://api.example.com/'), 'https://api.example.com');
});

for (const apiUrl of ['', 'http://api.example.com']) {
  test(`a release build refuses EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
    assert.throws(() => readApiUrl('production', apiUrl), /needs EXPO_PUBLIC_API_URL/);
  });
}
