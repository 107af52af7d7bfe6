// Starts the development server, Metro and the browser preview, and fills the demo account.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { loadEnvironmentFile } from '../dev/loadEnvironmentFile';

const SERVER_BINARY = path.resolve('build', 'dev-server');

function buildServer(): void {
  console.log('Building the server');
  const { error, status } = spawnSync(
    'go',
    ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'],
    { stdio: 'inherit' },
  );
  if (error) {
    console.error(
      `Cannot run "go": install Go 1.26 or later (${error.message})`,
    );
  }
  if (status !== 0) {
    process.exit(1);
  }
}

loadEnvironmentFile();
const serverUrl = `http://localhost:${process.env.PORT ?? 8080}`;
const metroPort = process.env.RCT_METRO_PORT ?? 8081;

buildServer();
console.log(`Preview: http://localhost:${process.env.PREVIEW_PORT ?? 5173}`);
console.log(`Metro:   http://localhost:${metroPort}`);

concurrently(
  [
    { name: 'server', command: `"${SERVER_BINARY}"`, cwd: 'server' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${metroPort}`,
    },
    {
      name: 'preview',
      command: 'vite',
      env: { PREVIEW_SERVER_URL: serverUrl },
    },
    { name: 'demo', command: `tsx dev/demo/main.ts ${serverUrl}` },
  ],
  { killOthersOn: 'failure', prefixColors: ['auto'], padPrefix: true },
).result.catch(() => {
  // concurrently has already printed the output and the exit code of the command that failed.
  process.exitCode = 1;
});
