import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as en from '../en';
import * as ru from '../ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const SERVER_DIRECTORY = path.join(__dirname, '../../../server/ajour');

function listKeys(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

function listBaseKeys(tree: object) {
  return [...new Set(listKeys(tree).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listTranslatedErrorCodes() {
  return listBaseKeys(en).flatMap((key) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1] ?? []);
}

test('both languages have the same keys', () => {
  expect(listBaseKeys(ru)).toEqual(listBaseKeys(en));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Russian', ru, ['one', 'few', 'many']],
])('every %s plural has all of its forms', (_language, tree, forms) => {
  const keys = listKeys(tree);
  const pluralKeys = keys.filter((key) => PLURAL_SUFFIX.test(key));
  const expectedKeys = pluralKeys.flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every error code that the server raises has a text', () => {
  const source = readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.py'))
    .map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const serverCodes = new Set([...source.matchAll(/Error\(\s*"([a-z_]+)",/g)].map((match) => match[1]!));
  const translatedCodes = listTranslatedErrorCodes();
  expect([...serverCodes].filter((code) => !translatedCodes.includes(code))).toEqual([]);
});

test('no error code has two texts', () => {
  expect(listTranslatedErrorCodes().filter((code, index, codes) => codes.indexOf(code) !== index)).toEqual([]);
});
