import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import pTimeout from 'p-timeout';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 20_000;
const stopFunctions = new Set();

// Children are detached, so nothing else would end them if this process crashed.
process.on('exit', () => stopFunctions.forEach((stopProcess) => stopProcess()));

export async function stopAllProcesses() {
  await Promise.all([...stopFunctions].map((stopProcess) => stopProcess()));
}

/** Makes Ctrl-C, `kill` and a closed terminal stop every child before this process exits. */
export function exitCleanlyOnSignals() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAllProcesses().then(() => process.exit()));
  }
}

/**
 * Spawns a server and resolves once its output matches `readyPattern`. The result's `crashed`
 * resolves to an Error if the server exits without `stop` having been called.
 */
export async function startProcess({ name, command, args, cwd, env, logPath, readyPattern }) {
  // Detached, so that Ctrl-C does not signal it twice: a second SIGINT makes the Firebase CLI
  // exit without stopping its Java process.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env, FORCE_COLOR: '0' },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve).once('error', resolve));
  let stopped;

  function stopProcess() {
    if (stopped) return stopped;
    child.kill('SIGINT');
    const fallback = () => child.kill('SIGKILL');
    stopped = pTimeout(exited, { milliseconds: STOP_TIMEOUT_MS, fallback });
    return stopped;
  }
  stopFunctions.add(stopProcess);

  const crashed = new Promise((resolve) => {
    exited.then((exitCode) => {
      stopFunctions.delete(stopProcess);
      if (!stopped) resolve(new Error(`${name} exited (${exitCode}); see ${logPath}`));
    });
  });
  const logStream = createWriteStream(logPath);
  const ready = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.pipe(logStream, { end: false });
      stream.on('data', (chunk) => readyPattern.test(chunk) && resolve());
    }
  });

  const startError = await pTimeout(Promise.race([ready, crashed]), {
    milliseconds: START_TIMEOUT_MS,
    fallback: () => new Error(`${name} was not ready after ${START_TIMEOUT_MS} ms; see ${logPath}`),
  });
  if (startError) {
    await stopProcess();
    throw startError;
  }
  return { stop: stopProcess, crashed };
}
