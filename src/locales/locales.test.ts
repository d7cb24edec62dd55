import openApi from '../../server/openapi.json';
import { en } from './en';
import { es } from './es';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listParameters(text = '') {
  return [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
}

const englishTexts = new Map(flattenTexts(en));
const spanishTexts = new Map(flattenTexts(es));

test('Spanish has every English key, and the "many" form of each plural', () => {
  const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
    key.endsWith('_other') ? [key, key.replace(/_other$/, '_many')] : [key],
  );

  expect([...spanishTexts.keys()].sort()).toEqual(expectedKeys.sort());
});

test('each Spanish text takes the parameters of its English text', () => {
  const mismatchedKeys = [...englishTexts.keys()].filter(
    (key) =>
      `${listParameters(englishTexts.get(key))}` !== `${listParameters(spanishTexts.get(key))}`,
  );

  expect(mismatchedKeys).toEqual([]);
});

test("each of the server's error codes has a text", () => {
  const codes = openApi.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !englishTexts.has(`errors.${code}`))).toEqual([]);
});
