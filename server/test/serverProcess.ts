import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as waitForDelay} from 'node:timers/promises';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

interface LogEntry {
  level: number;
  msg: string;
  err?: {type: string; message: string};
}

const BUNDLE_PATH = path.join(import.meta.dirname, '../dist/main.js');
const START_TIMEOUT_MS = 120_000;
const MAX_OUTPUT_LENGTH = 1_000_000;

/** Runs the production bundle in a child process. Rejects with its output when it exits before it is healthy. */
export async function startServerProcess(
  variables: Record<string, string>,
  nodeArguments = [BUNDLE_PATH],
) {
  const {PATH, PGUSER, PGPASSWORD} = process.env;
  const child = spawn(process.execPath, nodeArguments, {
    env: {PATH, PGUSER, PGPASSWORD, ...variables},
  });
  const url = `http://127.0.0.1:${variables.PORT}`;
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitCode = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return code as number | null;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream
      .setEncoding('utf8')
      .on(
        'data',
        (text: string) =>
          (output += output.length < MAX_OUTPUT_LENGTH ? text : ''),
      );
  }

  const hasExited = () => (child.exitCode ?? child.signalCode) !== null;
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  const checkHealth = () =>
    fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  while (!(await checkHealth())) {
    if (hasExited() || Date.now() > deadlineMs) {
      killChild();
      throw new Error(
        `server did not start, exitCode=${await exitCode}:\n${output}`,
      );
    }
    await waitForDelay(50);
  }

  return {
    url,
    pid: child.pid as number,
    hasExited,
    getOutput: () => output,
    /** Parses each complete line of the output. Throws for one that is not JSON. */
    listLogEntries: () =>
      output
        .split('\n')
        .slice(0, -1)
        .map(line => JSON.parse(line) as LogEntry),
    /** Resolves to the exit code, which is null after `SIGKILL`. */
    stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
