import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Binds `port` (0 for any) on loopback and releases it. Rejects when the port is in use. */
export async function reservePort(port = 0) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function getSmtpEnvironment(smtp) {
  return {
    VOISOL_SMTP_HOST: '127.0.0.1',
    VOISOL_SMTP_PORT: String(smtp.port),
    VOISOL_SMTP_TLS: 'none',
    VOISOL_MAIL_FROM: 'voisol@example.org',
  };
}

export function createOperator({ binaryPath, environment }, { email, password }) {
  execFileSync(binaryPath, ['create-operator', '--email', email], {
    env: { ...process.env, ...environment },
    input: password,
  });
}

async function isHealthy(apiUrl) {
  const response = await fetch(`${apiUrl}/healthz`).catch(() => null);
  return response?.ok;
}

/** Runs `voisol serve` and resolves to the child process once `/healthz` answers. */
export async function startServer({ binaryPath, environment, apiUrl, logPath }) {
  const logFile = openSync(logPath, 'w');
  const child = spawn(binaryPath, ['serve'], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', logFile, logFile],
  });
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill();
      throw new Error(`voisol serve did not start at ${apiUrl}:\n${readFileSync(logPath, 'utf8')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return child;
}

export async function stopProcess(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, 'exit');
}
