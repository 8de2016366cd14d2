import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';
import {createHttpApi} from './httpApi';
import {startServerProcess} from './serverProcess';
import {createTestEnvironment} from './testServer';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');

export const runProgram = promisify(execFile);

/** A temporary deployment for the current test, on which it starts production processes. */
export async function createTestDeployment(
  ...options: Parameters<typeof createTestEnvironment>
) {
  const {
    variables,
    inbox,
    removeEnvironment: close,
  } = await createTestEnvironment(...options);
  onTestFinished(close);
  return {
    variables,
    async startInstance(overrides?: Record<string, string>) {
      const instance = await startServerProcess({...variables, ...overrides});
      onTestFinished(async () => void (await instance.stopProcess('SIGKILL')));
      return {...instance, inbox, anonymousApi: createHttpApi(instance.url)};
    },
    /** Resolves to the standard output. Rejects with `code` and `stderr`. */
    async runAdminCommand(...args: string[]) {
      const {stdout} = await runProgram(
        'npm',
        ['run', '--silent', 'admin', '--', ...args],
        {
          cwd: REPOSITORY_ROOT,
          env: {...process.env, DATABASE_URL: variables.DATABASE_URL},
        },
      );
      return stdout.trim();
    },
  };
}
