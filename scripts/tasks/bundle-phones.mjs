import { expo } from './shell.mjs';

// The Hermes compiler ships no binary for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones', ...bytecode]);
