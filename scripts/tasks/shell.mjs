import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a script under this Node, with no shell between, and throws if it fails. */
export function node(args, options = {}) {
  const { status, error } = spawnSync(process.execPath, args, { cwd: root, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) throw new Error(`Failed: node ${args.join(' ')}`);
}

export function npm(args, options) {
  if (!process.env.npm_execpath) throw new Error('Run this through its npm script.');
  node([process.env.npm_execpath, ...args], options);
}

export function expo(args) {
  node([resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export const applyPatches = () => node([resolve('patch-package/index.js'), '--error-on-fail']);
