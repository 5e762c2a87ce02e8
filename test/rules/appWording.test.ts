import { readdirSync, readFileSync } from 'node:fs';

import ts from 'typescript';

import { containsBlockedWord } from '@/rules/wording';

const DIRECTORIES = ['app', 'components', 'context', 'rules', 'server/mail'];
const BLOCKLIST_PATH = 'rules/wording.ts';

function listTexts(path: string) {
  const texts = [];
  function visitNode(node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
      texts.push(node.text);
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest));
  return texts;
}

test('none of the app’s own wording is on the blocklist', () => {
  const paths = DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  );

  const texts = [...paths, 'app.config.ts']
    .filter((path) => /\.tsx?$/.test(path) && path !== BLOCKLIST_PATH)
    .flatMap(listTexts);

  expect(texts).toContain('Your wins will live here.');
  expect(texts.filter(containsBlockedWord)).toEqual([]);
});
