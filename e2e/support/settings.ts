import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

// Every shared resource derives from E2E_PORT, so that runs on different ports are independent.
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_ORIGIN = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://127.0.0.1:${PREVIEW_PORT}`;
export const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data', `e2e-${API_PORT}`);
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'test-results', `${API_PORT}`);

/** The tests' own database, on the server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306');
  url.pathname = `/liasse_e2e_${API_PORT}`;
  return url.href;
}

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its path.');
  return executablePath;
}
