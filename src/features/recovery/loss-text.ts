import dayjs from 'dayjs';

import { dayAt } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';
import type { Loss } from '@/vault/storage/salvage';

const momentText = (at: number) => `${dayText(dayAt(at))}, ${dayjs(at).format('HH:mm')}`;

/** What a repair cannot bring back. It names no amount. */
export function lossText(loss: Loss | null) {
  if (!loss) return 'Nothing is lost. The damaged part can be rebuilt from the rest.';
  const { saves, after, before } = loss;
  const what = saves === null ? 'Any saves' : saves === 1 ? 'One save' : `${saves} saves`;
  const since = after === null ? 'since the app was last locked' : `after ${momentText(after)}`;
  const until = before === null ? '' : ` and before ${momentText(before)}`;
  return `${what} made ${since}${until} cannot be read. Everything else is kept. If you use sync, turn it on again to fetch what the server has.`;
}
