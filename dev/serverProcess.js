import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = new URL('../server/src/index.js', import.meta.url);

// As in `npm start`.
const HEAP_LIMIT = '--max-old-space-size=1024';

const portLoggedBy = async child => {
  for await (const line of createInterface({ input: child.stdout })) {
    const { port } = JSON.parse(line);
    if (port) {
      return port;
    }
  }
};

/**
 * Runs the production server as a process of its own, as if behind a proxy that ends TLS: each request
 * must carry `headers`. If the server cannot start, this fails with what it printed.
 */
export const startServerProcess = async (settings, entry = PRODUCTION_ENTRY) => {
  const child = spawn(process.execPath, [HEAP_LIMIT, fileURLToPath(entry)], {
    // The port is learnt from the log.
    env: { ...process.env, PORT: '0', ...settings, NODE_ENV: 'production', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  const complaints = text(child.stderr);

  const port = await portLoggedBy(child);
  if (!port) {
    throw new Error((await complaints).trim());
  }
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    headers: { 'X-Forwarded-Proto': 'https' },
    child,
    /** Gives the exit code, which is null if the signal killed it. */
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
