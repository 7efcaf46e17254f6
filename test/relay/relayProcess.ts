// Runs the relay's own entry point in a child process, on a free port of 127.0.0.1.

import { spawn } from 'node:child_process';
import { once } from 'node:events';

const WITH_NODE = [process.execPath, '--import', 'tsx', 'relay/main.ts'];

let running = [];

export function spawnRelay(environment, { command = WITH_NODE, ...options } = {}) {
  const child = spawn(command[0], command.slice(1), {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    ...options,
  });
  const relay = { child, log: '', exit: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (relay.log += text));
  running.push(relay);
  return relay;
}

/** Resolves once the relay listens. */
export async function startRelay(environment, options = {}) {
  const relay = spawnRelay(environment, options);
  const address = await new Promise<string>((resolve, reject) => {
    relay.child.stdout.on('data', () => {
      const found = /http:\/\/127\.0\.0\.1:\d+/.exec(relay.log);
      if (found) resolve(found[0]);
    });
    relay.child.on('close', () => reject(new Error(`The relay exited. ${relay.log}`)));
  });
  return Object.assign(relay, { address });
}

export async function stopRelays() {
  for (const { child } of running) child.kill();
  await Promise.all(running.map((relay) => relay.exit));
  running = [];
}
