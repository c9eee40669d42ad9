// The Expo CLI, offline and without telemetry, on any shell.
import { expo } from './shell.mjs';

expo(process.argv.slice(2));
