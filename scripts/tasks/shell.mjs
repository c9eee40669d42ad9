import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const { resolve } = require;

export const root = fileURLToPath(new URL('../..', import.meta.url));

export const filesUnder = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

export const importTypeScript = (path) => require('tsx/cjs/api').require(join(root, path), import.meta.url);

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

export function expo(args, env = {}) {
  node([resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export const applyPatches = () => node([resolve('patch-package/index.js'), '--error-on-fail']);
