import { execFileSync } from 'node:child_process';

import { DATABASE_URL } from './environment';

/** Runs a statement as an operator would in the console, and returns its unformatted output. */
export function executeSql(statement: string): string {
  return execFileSync(
    'psql',
    ['--no-psqlrc', '--tuples-only', '--no-align', '--command', statement, DATABASE_URL],
    { encoding: 'utf8' },
  ).trim();
}
