/** Writes the icons, launch images and native colours from the theme. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { brandMark } from '../../src/theme/brandMark';
import {
  darkPalette,
  lightPalette,
  type Palette,
} from '../../src/theme/palette';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Daymark/Images.xcassets';
const LEGACY_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144 };
const DARK_APPEARANCE = [{ appearance: 'luminosity', value: 'dark' }];

const SHORTCUT_PATHS = {
  capture: 'M14 19h4l2-3h8l2 3h4v13H14zM24 21.5a3.5 3.5 0 1 0 .01 0z',
  record: 'M21 17a3 3 0 0 1 6 0v6a3 3 0 0 1-6 0zM17 23a7 7 0 0 0 14 0M24 30v4',
  new_task: 'M24 16v16M16 24h16',
};

const { size, sunPath, linesPath, sunColor, linesColor, backgroundColor } =
  brandMark;

function writeFile(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

/** `boxSize` is the side of the square that the mark is centred in, in the mark's units. */
function createSvg(boxSize: number, lines: string, background = '') {
  const origin = (size - boxSize) / 2;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${origin} ${
      origin + 1.5
    } ${boxSize} ${boxSize}">${background}<path d="${sunPath}" fill="${sunColor}"/><path d="${linesPath}" fill="${lines}"/></svg>`,
  );
}

function writeDrawable(name: string, sizeDp: number, box: number, xml: string) {
  writeFile(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp" android:height="${sizeDp}dp"
  android:viewportWidth="${box}" android:viewportHeight="${box}">
${xml}
</vector>\n`,
  );
}

function createMarkXml(boxSize: number, lines: string) {
  const offset = (boxSize - size) / 2;
  return `  <group android:translateX="${offset}" android:translateY="${
    offset - 1.5
  }">
    <path android:fillColor="${sunColor}" android:pathData="${sunPath}" />
    <path android:fillColor="${lines}" android:pathData="${linesPath}" />
  </group>`;
}

function writeAndroidColors(directory: string, palette: Palette) {
  const { canvas, surface, heading, muted, link } = palette;
  const colors = { canvas, surface, heading, muted, link };
  const elements = Object.entries({
    ...colors,
    icon_background: backgroundColor,
  }).map(([name, value]) => `  <color name="${name}">${value}</color>\n`);
  writeFile(
    `${ANDROID_RESOURCES}/${directory}/colors.xml`,
    `<resources>\n${elements.join('')}</resources>\n`,
  );
}

async function writeAndroidAssets() {
  writeAndroidColors('values', lightPalette);
  writeAndroidColors('values-night', darkPalette);
  writeDrawable(
    'ic_launcher_foreground',
    108,
    108,
    createMarkXml(108, linesColor),
  );
  writeDrawable('ic_launch', 288, 144, createMarkXml(144, '@color/heading'));
  writeDrawable('ic_notification', 24, size, createMarkXml(size, linesColor));
  for (const [name, path] of Object.entries(SHORTCUT_PATHS)) {
    writeDrawable(
      `ic_shortcut_${name}`,
      size,
      size,
      `  <path android:fillColor="${backgroundColor}" android:pathData="M24 2a22 22 0 1 0 .01 0z" />
  <path android:strokeColor="${linesColor}" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="${path}" />`,
    );
  }
  const disc = `<circle cx="24" cy="25.5" r="34" fill="${backgroundColor}"/>`;
  for (const [density, pixels] of Object.entries(LEGACY_ICON_SIZES)) {
    writeFile(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      await sharp(createSvg(72, linesColor, disc)).resize(pixels).toBuffer(),
    );
  }
}

function writeIosContents(name: string, contents: object) {
  const json = { ...contents, info: { author: 'xcode', version: 1 } };
  writeFile(
    `${IOS_ASSETS}/${name}/Contents.json`,
    `${JSON.stringify(json, null, 2)}\n`,
  );
}

function toIosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hex.slice(index, index + 2).toUpperCase()}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function writeIosAssets() {
  // The App Store rejects an icon with an alpha channel.
  writeFile(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    await sharp(createSvg(68, linesColor))
      .flatten({ background: backgroundColor })
      .toBuffer(),
  );
  const icon = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  writeIosContents('AppIcon.appiconset', {
    images: [{ ...icon, filename: 'icon.png' }],
  });

  const palettes = { light: lightPalette, dark: darkPalette };
  for (const [name, { heading }] of Object.entries(palettes)) {
    writeFile(
      `${IOS_ASSETS}/LaunchMark.imageset/${name}.png`,
      await sharp(createSvg(size, heading)).resize(288).toBuffer(),
    );
  }
  const image = { idiom: 'universal', scale: '3x' };
  writeIosContents('LaunchMark.imageset', {
    images: [
      { ...image, filename: 'light.png' },
      { ...image, filename: 'dark.png', appearances: DARK_APPEARANCE },
    ],
  });
  writeIosContents('Canvas.colorset', {
    colors: [
      toIosColor(lightPalette.canvas),
      { ...toIosColor(darkPalette.canvas), appearances: DARK_APPEARANCE },
    ],
  });
}

writeAndroidAssets().then(writeIosAssets);
