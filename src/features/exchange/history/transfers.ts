import { memoized } from '@/ledger/memoized';
import { magnitude } from '@/ledger/money';
import { nameKey } from '@/ledger/text-match';

import { groupBy } from '../values/tally';
import type { Leg } from './history.types';

/** Apps write the two legs one after the other. */
const SECONDS_APART = 2;
const MOST_WAITING = 200;

const size = ({ link, account, amount }: Leg) => `${link} ${account.currency} ${magnitude(amount)}`;
const together = (one: Leg, other: Leg) => Math.abs(one.second - other.second) <= SECONDS_APART;

/** Surest first: one amount at one time, two currencies at one time, one amount on one day. */
const PASSES: { group: (leg: Leg) => unknown; match: (one: Leg, other: Leg) => boolean }[] = [
  { group: size, match: together },
  {
    group: ({ link }) => link,
    match: (one, other) => together(one, other) && one.account.currency !== other.account.currency,
  },
  { group: size, match: (one, other) => one.date === other.date },
];

/** Joins the two legs of each transfer, given oldest first. The receiving one becomes the other's `arrival`. */
export function pairTransfers(legs: readonly Leg[]): Leg[] {
  const keyOf = memoized(nameKey);
  const present = new Set(
    legs
      .flatMap(({ account, arrival }) => [account, arrival?.account ?? account])
      .map(({ name }) => keyOf(name)),
  );
  const names = ({ otherAccount = '' }: Leg, { account }: Leg) => keyOf(otherAccount) === keyOf(account.name);
  // A leg may name an account as it used to be called, so long as its twin names it rightly.
  const allows = (one: Leg, other: Leg) =>
    !one.otherAccount || names(one, other) || (names(other, one) && !present.has(keyOf(one.otherAccount)));
  const opposite = (one: Leg, other: Leg) =>
    one.amount > 0n !== other.amount > 0n &&
    one.account !== other.account &&
    allows(one, other) &&
    allows(other, one);

  const single = new Set(legs.filter(({ kind }) => kind === 'transfer'));
  const arrivals = new Set<Leg>();
  for (const { group, match } of PASSES) {
    for (const candidates of groupBy(single, group).values()) {
      const waiting: Leg[] = [];
      for (const leg of candidates) {
        const twin = waiting.findLast((other) => match(leg, other) && opposite(leg, other));
        if (!twin) {
          if (waiting.push(leg) > MOST_WAITING) waiting.shift();
          continue;
        }
        waiting.splice(waiting.indexOf(twin), 1);
        const [sent, received] = leg.amount < 0n ? [leg, twin] : [twin, leg];
        sent.arrival = received;
        arrivals.add(received);
        single.delete(sent);
        single.delete(received);
      }
    }
  }
  return legs.filter((leg) => !arrivals.has(leg));
}
