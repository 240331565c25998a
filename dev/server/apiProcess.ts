import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import type { AiMode } from './types';

export interface ApiProcess {
  url: string;
  ai: AiMode;
  setAi(mode: AiMode): Promise<void>;
  /** Kills the process outright, as a power cut would. */
  stop(): Promise<void>;
  /** Starts it again at the same address. */
  start(): Promise<void>;
}

function answerOf(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    const died = (): void =>
      reject(new Error('The API stopped before it answered.'));
    child.once('exit', died).once('message', answer => {
      child.off('exit', died);
      resolve(String(answer));
    });
  });
}

/** The dev API in a process of its own, so that it can be stopped and started. */
export async function startApiProcess(
  settings: NodeJS.ProcessEnv,
): Promise<ApiProcess> {
  let child: ChildProcess | null = null;

  const api: ApiProcess = {
    url: 'http://127.0.0.1:0',
    ai: 'model',
    async setAi(mode) {
      api.ai = mode;
      if (child?.send(mode)) await answerOf(child);
    },
    async stop() {
      if (child?.kill('SIGKILL')) await once(child, 'exit');
      child = null;
    },
    async start() {
      if (child) return;
      child = fork(join(import.meta.dirname, 'main.ts'), {
        execArgv: ['--import', 'tsx'],
        env: {
          ...process.env,
          NODE_OPTIONS: '',
          ...settings,
          PORT: new URL(api.url).port,
        },
      });
      api.url = await answerOf(child);
      await api.setAi(api.ai);
    },
  };
  await api.start();
  return api;
}
