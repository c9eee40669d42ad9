import { phone } from '../phone';

export const BootClock = {
  elapsedMilliseconds: async () => performance.now() + phone.uptimeAhead + phone.slept,
};
