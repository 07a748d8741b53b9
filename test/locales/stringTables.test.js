import en from '../../locales/en.json';
import ja from '../../locales/ja.json';
import { readAppSources } from '../../scripts/appSources';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
/** A plural form or an i18next context. */
const VARIANT_SUFFIX_PATTERN = /_[a-z]+$/;
const AREA_NAMES = Object.keys(en).join('|');
const KEY_LITERAL_PATTERN = new RegExp(`['"\`]((?:${AREA_NAMES})\\.[^'"\`\\n]+)['"\`]`, 'g');

function flattenTable(table, prefix = '') {
  return Object.entries(table).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTable(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.+?}}/g))].sort();
}

/** An interpolated part of `keyLiteral` matches any text. */
function createKeyPattern(keyLiteral) {
  const parts = keyLiteral.split(/\${.*?(?:}|$)/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${parts.join('.+')}(_other|\\..+)?$`);
}

const english = new Map(flattenTable(en));
const japanese = new Map(flattenTable(ja));
const keys = [...english.keys()];
const keyLiterals = readAppSources().flatMap((source) =>
  [...source.matchAll(KEY_LITERAL_PATTERN)].map(([, keyLiteral]) => keyLiteral),
);

test('both tables have the same keys', () => {
  expect([...japanese.keys()].sort()).toEqual([...keys].sort());
});

test('both tables use the same placeholders', () => {
  // A singular form may spell its count out.
  const comparedKeys = keys.filter((key) => !key.endsWith('_one'));
  const getPlaceholders = (table) =>
    Object.fromEntries(comparedKeys.map((key) => [key, listPlaceholders(table.get(key) ?? '')]));
  expect(getPlaceholders(japanese)).toEqual(getPlaceholders(english));
});

test('every plural has both forms, since Hermes looks up _one in Japanese too', () => {
  const stems = keys
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
  const expectedKeys = stems.flatMap((stem) => [`${stem}_one`, `${stem}_other`]);
  expect(expectedKeys.filter((key) => !english.has(key))).toEqual([]);
});

test('no string is empty', () => {
  expect([...english, ...japanese].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every key in the source exists', () => {
  const missingKeys = keyLiterals.filter((keyLiteral) => {
    const pattern = createKeyPattern(keyLiteral);
    return !keys.some((key) => pattern.test(key));
  });
  expect(keyLiterals).toContain('common.back');
  expect(missingKeys).toEqual([]);
});

test('every key matches a look-up in the source', () => {
  const patterns = keyLiterals.map(createKeyPattern);
  const isUsed = (key) =>
    patterns.some((pattern) => pattern.test(key.replace(VARIANT_SUFFIX_PATTERN, '')));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
