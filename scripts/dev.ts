/** Starts every development process, and stops them all on Ctrl-C or when one fails. */
import {spawnSync} from 'node:child_process';

import {concurrently, type ConcurrentlyCommandInput} from 'concurrently';

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const API_BASE_URL = process.env.API_BASE_URL ?? `http://127.0.0.1:${API_PORT}`;
const SERVER_COMMAND = 'poetry -C server run python -m dev';

function createMetroCommand(
  name: string,
  workingDirectory: string,
  port: string,
  apiBaseUrl: string,
): ConcurrentlyCommandInput {
  return {
    name,
    cwd: workingDirectory,
    command: `npx expo start --offline --port ${port}`,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_BASE_URL: apiBaseUrl,
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  };
}

function prepareDatabase(): void {
  const {status} = spawnSync(`${SERVER_COMMAND} prepare-database`, {shell: true, stdio: 'inherit'});
  if (status !== 0) {
    process.exit(1);
  }
}

function startProcesses(commands: ConcurrentlyCommandInput[]): void {
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  const {result} = concurrently(commands, {
    killOthersOn: 'failure',
    padPrefix: true,
    prefixColors: 'auto',
  });
  result.catch(() => process.exit(1));
}

if (process.argv.includes('--standalone')) {
  startProcesses([createMetroCommand('preview', 'dev', PREVIEW_PORT, '')]);
} else {
  prepareDatabase();
  startProcesses([
    {name: 'api', command: `${SERVER_COMMAND} start-api --reload`},
    {name: 'worker', command: `${SERVER_COMMAND} start-worker`},
    {name: 'import', command: `${SERVER_COMMAND} import-directory`},
    createMetroCommand('phone', '.', METRO_PORT, API_BASE_URL),
    createMetroCommand('preview', 'dev', PREVIEW_PORT, API_BASE_URL),
  ]);
}
