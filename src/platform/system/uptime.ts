import { BootClock } from '../../../modules/boot-clock';

/** Milliseconds since the phone started, sleep included. Setting the date does not move it. */
export const uptime = (): Promise<number> => BootClock.elapsedMilliseconds();
