import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import ts from 'typescript';
import { beforeAll, expect, test } from 'vitest';

const sources = ['app', 'components', 'lib']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((path) => `${folder}/${path}`))
  .filter((path) => /(?<!\.spec)\.tsx?$/.test(path))
  // Printed pages use the system's fonts.
  .filter((path) => !readFileSync(path, 'utf8').includes('html`'));

/** Each character of the strings and JSX text, with a file that has it. */
function charactersInUse() {
  const found = new Map();
  for (const path of sources) {
    const visit = (node) => {
      if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
        // Control and format characters are not drawn.
        for (const character of node.text.replace(/\p{C}/gu, '')) found.set(character, path);
      ts.forEachChild(node, visit);
    };
    visit(ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest));
  }
  return found;
}

beforeAll(() => void execFileSync(process.execPath, ['scripts/subset-fonts.mjs']));

test.each(['regular', 'bold'])("the %s font has every character of the app's own text", async (name) => {
  const font = readFileSync(`assets/fonts/${name}.ttf`);
  const cutTo = (text) => subsetFont(font, text, { targetFormat: 'truetype' });
  const bare = await cutTo('A');
  const lacking = [];
  // The last is known to be absent, which shows that one would be found.
  for (const [character, path] of [...charactersInUse(), ['痛', 'this test']]) {
    if (character !== 'A' && bare.equals(await cutTo(`A${character}`)))
      lacking.push(`${character} in ${path}`);
  }
  expect(lacking).toEqual(['痛 in this test']);
});
