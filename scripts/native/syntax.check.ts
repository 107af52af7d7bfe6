import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';
import { listFiles, readText, runCommand } from './projectFiles';

const SOURCE_PATTERNS = {
  kotlin: 'android/*.kt',
  swift: 'ios/*.swift',
  ruby: 'ios/Podfile',
};

for (const [language, pattern] of Object.entries(SOURCE_PATTERNS)) {
  test(`${language} sources parse`, async () => {
    await Parser.init();
    const parser = new Parser().setLanguage(
      await Language.load(
        `node_modules/@cursorless/tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
      ),
    );
    const paths = listFiles(pattern);

    const invalidPaths = paths.filter(
      path => parser.parse(readText(path))?.rootNode.hasError !== false,
    );

    assert.notEqual(paths.length, 0);
    assert.deepEqual(invalidPaths, []);
  });
}

test('manifests, resources, property lists and storyboards are well-formed', () => {
  const extensions = ['plist', 'entitlements', 'xcprivacy', 'storyboard'];
  const paths = listFiles(
    'android/*.xml',
    ...extensions.map(extension => `ios/*.${extension}`),
  );

  assert.equal(runCommand('xmllint', '--noout', '--nonet', ...paths), '');
});
