import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const apiPort = Number(process.env.E2E_PORT ?? 8180);
export const API_URL = `http://127.0.0.1:${apiPort}`;
export const APP_URL = `http://127.0.0.1:${apiPort + 1}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///avens_dev');
databaseUrl.pathname = `/avens_e2e_${apiPort}`;
export const DATABASE_URL = databaseUrl.href;

/** Prefers the headless shell, which opens a page in half the time. */
export function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = ['chromium-headless-shell', 'chromium'].flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
