import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function checkHealth(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `runScenario` against the Django server, on its own database beside DATABASE_URL's. */
export async function runWithServer(runScenario: (apiUrl: string) => Promise<void>): Promise<void> {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const command = ['-C', 'server', 'run', 'python', '-m', 'dev.simulation.serve', String(port)];
  const server = spawn('poetry', command, { stdio: 'inherit' });
  try {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await checkHealth(apiUrl))) {
      if (server.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The server at ${apiUrl} did not start.`);
      }
      await sleep(200);
    }
    await runScenario(apiUrl);
  } finally {
    server.kill();
  }
}
