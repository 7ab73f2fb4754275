import { getMessages } from '../resources';

/** Returns "path: placeholders" for every message. */
function listSignatures(node: unknown, path = ''): string[] {
  if (typeof node === 'string') {
    return [`${path}: ${[...new Set(node.match(/{{\w+}}/g))].sort().join(' ')}`];
  }
  return Object.entries(node as object).flatMap(([key, child]) =>
    listSignatures(child, `${path}.${key}`),
  );
}

test('German has the keys and placeholders of English', () => {
  expect(listSignatures(getMessages('de')).sort()).toEqual(
    listSignatures(getMessages('en')).sort(),
  );
});
