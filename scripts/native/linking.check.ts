import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { before, test } from 'node:test';
import { name as componentName } from '../../app.json';
import { codegenConfig, dependencies, version } from '../../package.json';
import { MAX_DOCUMENT_MEGABYTES } from '../../src/domain/documents';
import {
  ANDROID_MAIN,
  findAll,
  listFiles,
  readAll,
  readText,
  runCommand,
} from './projectFiles';

const OUTPUT_DIRECTORY = 'build/codegen';
const kotlin = readAll('android/*.kt');
const swift = readAll('ios/*.swift');

function readGenerated(pattern: RegExp) {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => readText(`${OUTPUT_DIRECTORY}/${path}`))
    .join('\n');
}

/** `- (void)finish:(NSString *)token resolve:(…)resolve` becomes `finish:resolve:`. */
const toSelector = (signature: string) =>
  signature.match(/\w+:/g)?.join('') ?? signature.trim();

before(() => {
  const options = ['--platform', 'all', '--outputPath', OUTPUT_DIRECTORY];
  runCommand('npx', 'react-native', 'codegen', ...options);
});

test('autolinking finds each dependency that has native code', () => {
  const config = JSON.parse(runCommand('npx', 'react-native', 'config'));
  const nativeDependencies = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );

  assert.equal(config.project.android.applicationId, 'app.daymark');
  assert.deepEqual(
    nativeDependencies.filter(name => !config.dependencies[name]),
    [],
  );
});

test('Kotlin implements and registers each generated module', () => {
  const generated = readGenerated(/NativeDaymark\w+Spec\.java$/);

  for (const name of findAll(generated, /abstract class (\w+)/)) {
    assert.match(kotlin, new RegExp(`:\\s+${name}\\(context\\)`));
    assert.match(kotlin, new RegExp(`${name}\\.NAME to`));
  }
  for (const name of findAll(generated, /public abstract \w+ (\w+)\(/)) {
    assert.match(kotlin, new RegExp(`override fun ${name}\\(`));
  }
});

test('Objective-C implements each generated protocol', () => {
  const header = readGenerated(/DaymarkSpec\.h$/);
  const providers = Object.entries(codegenConfig.ios.modulesProvider);
  const signaturePattern = /^- \(.*?\)([^;{]+)[;{]/;

  assert.deepEqual(
    providers.map(([moduleName]) => moduleName).sort(),
    findAll(header, /@protocol Native(\w+)Spec/),
  );
  for (const [moduleName, className] of providers) {
    const [protocol] = findAll(
      header,
      new RegExp(`@protocol Native${moduleName}Spec([^]*?)@end`),
    );
    const source = readText(`ios/Daymark/Modules/${className}.mm`);
    const selectors = findAll(source, signaturePattern).map(toSelector);
    for (const signature of findAll(protocol, signaturePattern)) {
      assert.ok(selectors.includes(toSelector(signature)), signature);
    }
  }
});

test('Swift exports each selector that Objective-C calls', () => {
  const callers = readAll('ios/*.mm');

  for (const name of findAll(callers, /\b(DMK\w+)/)) {
    assert.ok(swift.includes(`@objc(${name})`), name);
  }
  for (const name of findAll(callers, /\[(?:self\.store|DMK\w+) (\w+:)/)) {
    assert.ok(swift.includes(`@objc(${name}`), name);
  }
});

test('each spec file is named after its module', () => {
  for (const path of listFiles(codegenConfig.jsSrcsDir)) {
    const moduleName = basename(path, '.ts').replace('Native', '');
    assert.ok(readText(path).includes(`'${moduleName}'`), path);
  }
});

test('both platforms start the registered component', () => {
  assert.deepEqual(findAll(kotlin, /getMainComponentName.* = "(\w+)"/), [
    componentName,
  ]);
  assert.deepEqual(findAll(swift, /withModuleName: "(\w+)"/), [componentName]);
});

test('both platforms register the URL scheme', () => {
  assert.match(
    readText(`${ANDROID_MAIN}/AndroidManifest.xml`),
    /android:scheme="daymark"/,
  );
  assert.match(
    readText('ios/Daymark/Info.plist'),
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>daymark</,
  );
});

test("both share targets have the app's file size limit", () => {
  const limits = [
    ...findAll(kotlin, /MAX_FILE_MEGABYTES = (\d+)/),
    ...findAll(swift, /maxFileMegabytes = (\d+)/),
  ].map(Number);

  assert.deepEqual(limits, [MAX_DOCUMENT_MEGABYTES, MAX_DOCUMENT_MEGABYTES]);
});

test("iOS has the package's version", () => {
  const settings = readText('ios/Configuration/Project.xcconfig');

  assert.deepEqual(findAll(settings, /MARKETING_VERSION = (.+)/), [version]);
});
