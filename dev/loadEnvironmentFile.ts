import { existsSync } from 'node:fs';

/** Adds the variables of .env, which is optional, to `process.env`. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
}
