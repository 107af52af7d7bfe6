import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

export const ANDROID_MAIN = 'android/app/src/main';

export const readText = (path: string) => readFileSync(path, 'utf8');

export const runCommand = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 28 });

/** Files that match a Git pathspec, without ignored ones such as Pods and build output. */
export function listFiles(...patterns: string[]) {
  return runCommand('git', 'ls-files', '-co', '--exclude-standard', ...patterns)
    .split('\n')
    .filter(path => existsSync(path));
}

export const readAll = (...patterns: string[]) =>
  listFiles(...patterns)
    .map(readText)
    .join('\n');

/** The first group of each match, without repeats. Throws when nothing matches. */
export function findAll(text: string, pattern: RegExp) {
  const values = [...text.matchAll(new RegExp(pattern, 'gm'))];
  if (values.length === 0) {
    throw new Error(`Nothing matches ${pattern}`);
  }
  return [...new Set(values.map(match => match[1]))].sort();
}
