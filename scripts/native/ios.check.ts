import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { project, type ProjectObject } from 'xcode';
import { findAll, listFiles, readAll, readText } from './projectFiles';

const PROJECT_PATH = 'ios/Daymark.xcodeproj/project.pbxproj';
const BUNDLE_IDS = {
  Daymark: 'app.daymark',
  DaymarkWidget: 'app.daymark.widget',
  DaymarkShare: 'app.daymark.share',
};
const USAGE_KEYS: Record<string, string> = {
  CALENDARS: 'NSCalendarsFullAccessUsageDescription',
  CAMERA: 'NSCameraUsageDescription',
  MICROPHONE: 'NSMicrophoneUsageDescription',
};

const sections = project(PROJECT_PATH).parseSync().hash.project.objects;
const objects: Record<string, ProjectObject> = Object.assign(
  {},
  ...Object.values(sections),
);
const readPlist = (path: string) => plist.parse(readText(path));
const unquote = (text = '') => text.replaceAll('"', '');
const resolveAll = (references: { value: string }[] = []) =>
  references.map(({ value }) => objects[value]);

function findTarget(name: string) {
  const target = Object.values(sections.PBXNativeTarget).find(
    candidate => candidate.name === name,
  );
  assert.ok(target, `Target ${name} is missing`);
  return target;
}

function resolvePath(id?: string): string {
  if (!id) {
    return 'ios';
  }
  const parentId = Object.keys(sections.PBXGroup).find(groupId =>
    objects[groupId].children?.some(({ value }) => value === id),
  );
  return join(resolvePath(parentId), unquote(objects[id].path));
}

function listPhaseFiles(targetName: string, phaseKind: string) {
  return resolveAll(findTarget(targetName).buildPhases)
    .filter(({ isa }) => isa === phaseKind)
    .flatMap(phase => resolveAll(phase.files))
    .map(({ fileRef }) => resolvePath(fileRef))
    .sort();
}

test('each object that the Xcode project references is defined', () => {
  const ids = findAll(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/);

  assert.deepEqual(
    ids.filter(id => !objects[id]),
    [],
  );
});

for (const [name, bundleId] of Object.entries(BUNDLE_IDS)) {
  test(`${name} compiles its own sources and the shared ones`, () => {
    assert.deepEqual(
      listPhaseFiles(name, 'PBXSourcesBuildPhase'),
      listFiles(`ios/${name}/*.swift`, `ios/${name}/*.mm`, 'ios/Shared').sort(),
    );
  });

  test(`${name} has its bundle id, Info.plist and the App Group`, () => {
    const list = objects[findTarget(name).buildConfigurationList ?? ''];
    for (const { buildSettings = {} } of resolveAll(list.buildConfigurations)) {
      const { CODE_SIGN_ENTITLEMENTS, INFOPLIST_FILE } = buildSettings;
      const entitlements = readPlist(`ios/${CODE_SIGN_ENTITLEMENTS}`);

      assert.equal(unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER), bundleId);
      assert.ok(readPlist(`ios/${INFOPLIST_FILE}`).CFBundleExecutable);
      assert.deepEqual(
        entitlements['com.apple.security.application-groups'],
        findAll(readText('ios/Shared/AppGroup.swift'), /identifier = "(.+)"/),
      );
    }
  });
}

test('the app embeds both extensions', () => {
  assert.deepEqual(listPhaseFiles('Daymark', 'PBXCopyFilesBuildPhase'), [
    'ios/DaymarkShare.appex',
    'ios/DaymarkWidget.appex',
  ]);
});

test("the app's resources exist", () => {
  for (const path of listPhaseFiles('Daymark', 'PBXResourcesBuildPhase')) {
    assert.ok(existsSync(path), `${path} is missing`);
  }
});

test('the scene manifest names a scene delegate class', () => {
  const manifest = readPlist(
    'ios/Daymark/Info.plist',
  ).UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [className] = findAll(
    readAll('ios/Daymark/*.swift'),
    /class (\w+):.*UIWindowSceneDelegate/,
  );

  assert.equal(UISceneDelegateClassName, `$(PRODUCT_MODULE_NAME).${className}`);
});

test('each requested permission has a usage string and a pod handler', () => {
  const info = readPlist('ios/Daymark/Info.plist');
  const [handlers] = findAll(readText('ios/Podfile'), /setup_permissions(.*)/);
  const adapter = readText('src/platform/native/permissions.ts');

  for (const name of findAll(adapter, /\bIOS\.(\w+)/)) {
    assert.ok(info[USAGE_KEYS[name]], `${name} has no usage string`);
    assert.match(handlers, new RegExp(name, 'i'));
  }
});

test("the widget's Swift types have the fields of the TypeScript ones", () => {
  const swift = readText('ios/DaymarkWidget/WidgetSnapshot.swift');

  assert.deepEqual(
    findAll(swift, /^ {2}let (?!color)(\w+):/),
    findAll(readText('src/platform/widget.ts'), /^ {2}(\w+):/),
  );
});
