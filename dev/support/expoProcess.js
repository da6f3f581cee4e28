import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

import { reservePort } from './serverProcess.js';

export const OPTIONS = {
  lan: { type: 'boolean', default: false },
  'api-port': { type: 'string', default: '8080' },
  'app-port': { type: 'string', default: '8081' },
};

function getLanAddress() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('--lan requires a network interface with an IPv4 address');
  return address;
}

async function checkPortOption(options, name) {
  try {
    return await reservePort(Number(options[name]));
  } catch (cause) {
    throw new Error(`Port ${options[name]} is unavailable; pass --${name}=<port>`, { cause });
  }
}

/** Resolves the command-line `OPTIONS` to the addresses of the API and the app. */
export async function resolveAddresses(options) {
  const host = options.lan ? getLanAddress() : 'localhost';
  const apiPort = await checkPortOption(options, 'api-port');
  const appPort = await checkPortOption(options, 'app-port');
  return {
    isLan: options.lan,
    listenHost: options.lan ? '0.0.0.0' : '127.0.0.1',
    apiPort,
    appPort,
    apiUrl: `http://${options.lan ? host : '127.0.0.1'}:${apiPort}`,
    appUrl: `http://${host}:${appPort}`,
  };
}

export function startExpo({ isLan, appPort, apiUrl }) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const hostOption = isLan ? '--lan' : '--localhost';
  return spawn(process.execPath, [cliPath, 'start', hostOption, '--port', String(appPort)], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
}

/** Ends this process and all `children` on Ctrl-C, on an error, or when any child exits. */
export function exitTogether(children) {
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  for (const child of children) child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}
