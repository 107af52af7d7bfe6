import { existsSync } from 'node:fs';
import path from 'node:path';
import { loadEnvironmentFile } from '../../dev/loadEnvironmentFile';

loadEnvironmentFile();

/** A zone in which it is about noon now, so that no run crosses midnight. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// Workers inherit both variables, so test code and the browser agree on the date.
process.env.E2E_TIME_ZONE ??= getNoonTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;
export const timeZone = process.env.E2E_TIME_ZONE;

const serverPort = Number(process.env.E2E_PORT ?? 8090);
export const serverUrl = `http://127.0.0.1:${serverPort}`;
export const previewUrl = `http://localhost:${serverPort + 1}`;

function replaceUrlPath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}

/** The server gets its own port, database and Redis keys, apart from `npm run dev`. */
export const serverEnvironment = {
  PORT: String(serverPort),
  PUBLIC_URL: serverUrl,
  DATABASE_URL: replaceUrlPath(
    process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432',
    `/daymark_e2e_${serverPort}`,
  ),
  REDIS_URL: replaceUrlPath(
    process.env.REDIS_URL || 'redis://localhost:6379',
    `/${process.env.E2E_REDIS_DATABASE ?? 0}`,
  ),
  REDIS_NAMESPACE: `daymark_e2e_${serverPort}`,
  STORAGE_DIRECTORY: path.resolve('build/e2e/storage'),
  SMTP_HOST: '',
};

export const previewEnvironment = {
  PREVIEW_PORT: String(serverPort + 1),
  PREVIEW_SERVER_URL: serverUrl,
};

/** CHROMIUM_PATH, else a Chromium on PATH, else the one that Playwright installed. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    );
  return process.env.CHROMIUM_PATH || candidates.find(existsSync);
}

export const viewports = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};
