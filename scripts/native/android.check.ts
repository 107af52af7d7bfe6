import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';
import {
  ANDROID_MAIN,
  findAll,
  listFiles,
  readAll,
  readText,
} from './projectFiles';

const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
const kotlin = readAll('android/*.kt');
const adapters = readAll(
  'src/platform/native/links.ts',
  'src/platform/native/permissions.ts',
);

function listResources() {
  const values = readAll(`${ANDROID_MAIN}/res/values/*`);
  return [
    ...listFiles(`${ANDROID_MAIN}/res`).map(
      path =>
        `${basename(dirname(path)).split('-')[0]}/${
          basename(path).split('.')[0]
        }`,
    ),
    ...findAll(values, /<((?:string|color|style) name="\w+)"/).map(element =>
      element.replace(' name="', '/'),
    ),
  ];
}

test('each component of the manifest is a class', () => {
  for (const name of findAll(manifest, /android:name="\.([\w.]+)"/)) {
    const parts = name.split('.');
    const className = parts.pop();
    const directory = [ANDROID_MAIN, 'java/app/daymark', ...parts].join('/');
    assert.match(readAll(directory), new RegExp(`class ${className}\\b`));
  }
});

test('each resource named in XML, Kotlin or TypeScript exists', () => {
  const resources = listResources();
  const references = [
    ...findAll(readAll('android/*.xml'), /[">]@([a-z]+\/\w+)/),
    ...findAll(kotlin, /\bR\.(\w+\.\w+)/).map(name => name.replace('.', '/')),
    ...findAll(adapters, /'(ic_\w+)'/).map(name => `drawable/${name}`),
  ].filter(name => !name.includes('/abc_'));

  assert.deepEqual(
    references.filter(name => !resources.includes(name)),
    [],
  );
});

test('the manifest declares each permission that the app requests', () => {
  for (const name of findAll(adapters, /ANDROID\.(\w+)/)) {
    assert.match(manifest, new RegExp(`android.permission.${name}" />`));
  }
});

test('the notification channels agree with TypeScript', () => {
  const channelType = findAll(
    readText('src/platform/notifications.ts'),
    /type NotificationChannel = (.*);/,
  );

  assert.deepEqual(
    findAll(kotlin, /buildChannel\("(\w+)"/),
    findAll(channelType[0], /'(\w+)'/),
  );
});

test('the widget names agree with TypeScript', () => {
  assert.deepEqual(
    findAll(manifest, /"\.widget\.(\w+)"/),
    findAll(readText('src/platform/native/widgets.tsx'), /_WIDGET = '(\w+)'/),
  );
});

test('a release allows no backup and no debug signing', () => {
  const gradle = readText('android/app/build.gradle');

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(gradle, /release \{\s+signingConfig signingConfigs\.release/);
});
