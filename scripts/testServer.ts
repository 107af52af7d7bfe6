// Runs the Go tests with the variables of .env, which the go command does not read.
import { spawnSync } from 'node:child_process';
import { loadEnvironmentFile } from '../dev/loadEnvironmentFile';

loadEnvironmentFile();
if (!process.env.SPEECH_LIBRARY_PATH) {
  console.warn(
    'SPEECH_LIBRARY_PATH is not set: the tests of the speech engine are skipped, and fail in CI',
  );
}
const { error, status } = spawnSync(
  'go',
  ['-C', 'server', 'test', '-race', './...', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
