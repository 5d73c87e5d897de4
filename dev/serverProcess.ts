import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line that it has logged. */
  logs: string[];
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const LOCAL_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  // A name that can never resolve: whoever needs mail hands in a listener of their own.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'brifka@brifka.example',
  SUPPORT_EMAIL: 'members@brifka.example',
};

/** Runs a production build of the server, for tests and benchmarks. */
export function spawnServer(
  build: string,
  settings: { DATABASE_URL: string; FILES_DIR: string } & Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [path.join(build, 'main.js')], {
    env: { ...LOCAL_SETTINGS, ...settings },
  });
  const closed = once(child, 'close');
  const logs: string[] = [];
  createInterface(child.stderr).on('line', (line) => logs.push(line));

  async function stop(signal?: NodeJS.Signals) {
    child.kill(signal);
    return (await closed)[0];
  }

  return new Promise((resolve, reject) => {
    void closed.then(() => reject(new Error(logs.join('\n'))));
    createInterface(child.stdout).on('line', (line) => {
      logs.push(line);
      if (!line.includes('"msg":"listening"')) return;
      const { port, pid } = JSON.parse(line);
      resolve({ url: `http://127.0.0.1:${port}`, pid, logs, stop });
    });
  });
}
