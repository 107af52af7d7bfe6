/** Builds both release bundles, compiles them with Hermes, and rejects development code in them. */
import { mkdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { readText, runCommand } from './projectFiles';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}-bin/hermesc`;
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e|benchmarks)\/|^node_modules\/(react-native-web|react-dom)\//;

function checkBundle(platform: string) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  runCommand(
    'npx',
    'react-native',
    'bundle',
    ...Object.entries(options).flat(),
  );

  const sources: string[] = JSON.parse(readText(`${bundlePath}.map`)).sources;
  const forbiddenSources = sources
    .map(path => relative('.', path))
    .filter(path => FORBIDDEN_SOURCE.test(path));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
    );
  }

  runCommand(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  );
  const megabytes = (statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
