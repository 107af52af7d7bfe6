import { config } from 'dotenv';

/**
 * Adds the variables of .env, which is optional, to `process.env`. The
 * `process.loadEnvFile` of Node.js 20 loses the variable after a line of spaces.
 */
export function loadEnvironmentFile(): void {
  config({ quiet: true });
}
