import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an installed package's executable in the project root, and returns its standard output. */
export function runCommand(command: string, commandArguments: readonly string[]): string {
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
