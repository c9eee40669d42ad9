import type { Reader } from '@/database/reader';
import { type Money, sum, toMoney } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';
import { FREE_WALLETS, walletsInUse } from '@/ledger/wallet-rules';

import type { Account, Leg } from '../history/history.types';
import { accountKey } from '../history/readers';
import { groupBy } from '../values/tally';
import { type Held, nextInLine } from './held';
import type { Identified } from './identities';

export const NEW_WALLET = 'new';
export const LEAVE_OUT = 'none';

/** `into` is a wallet's id, or one of the two above. With `actual`, today's balance, the opening balance follows. */
export type WalletChoice = { into?: string; name?: string; actual?: string };

/** By each account's key. */
export type WalletChoices = Partial<Record<string, WalletChoice>>;

/** `id` is null for an account that is left out. */
export type Destination = { account: Account; id: string | null; name: string; existing?: Wallet };

export type WalletPlan = Destination & { archived: boolean; legs: Leg[]; opening: Money; balance: Money };

/** Unless the owner says otherwise, an account goes where it went before, or to the wallet of its name. */
export function findDestinations(
  { books, catalog: { wallets } }: Reader,
  { accounts, deriveId, walletName }: Identified,
  held: Held,
  choices: WalletChoices,
): Destination[] {
  const byKey = new Map(
    [...wallets.values()].reverse().map(({ id, name, currency }) => [accountKey(name, currency), id]),
  );
  return accounts.map((account) => {
    const { into, name = account.name || walletName } = choices[account.key] ?? {};
    if (into === LEAVE_OUT) return { account, id: null, name };
    const { id } = nextInLine(books, (turn) => deriveId('imported wallet', account.key, turn));
    const candidates = into
      ? [into]
      : [account.own?.id, held.walletIds.get(account), byKey.get(accountKey(name, account.currency))];
    const existing = candidates
      .map((candidate) => wallets.get(candidate ?? ''))
      .find((wallet) => wallet?.currency === account.currency);
    return { account, existing, id: existing?.id ?? id, name: existing?.name ?? name };
  });
}

/** On the free tier, the new wallets that were used last take what room there is. */
function pastTheLimit({ catalog, premium }: Reader, plans: readonly (Destination & { legs: Leg[] })[]) {
  const lastUsed = ({ legs }: { legs: Leg[] }) => legs.at(-1)?.second ?? 0;
  const wanting = plans.filter(({ id, existing, account }) => id && !existing && !account.own?.archived);
  const room = premium ? Infinity : Math.max(0, FREE_WALLETS - walletsInUse(catalog).length);
  return wanting.sort((a, b) => lastUsed(b) - lastUsed(a)).slice(room);
}

/** What each wallet will hold once `added` is written. */
export function planWallets(
  reader: Reader,
  destinations: readonly Destination[],
  { added, balances, choices }: { added: Leg[]; balances: Map<string, Money>; choices: WalletChoices },
): WalletPlan[] {
  const byAccount = groupBy(added, ({ account }) => account);
  const plans = destinations.map((destination) => ({
    ...destination,
    legs: byAccount.get(destination.account) ?? [],
  }));
  const surplus = new Set(pastTheLimit(reader, plans));
  const byWallet = groupBy(plans, ({ id }) => id);

  return plans.map((plan) => {
    const { account, existing, id } = plan;
    const sharing = (id && byWallet.get(id)) || [];
    const stored = toMoney(existing?.openingBalance ?? '0');
    const moved =
      (balances.get(id ?? '') ?? 0n) -
      stored +
      sum(sharing.flatMap(({ legs }) => legs.map(({ amount }) => amount)));
    const actual = sharing.map((other) => choices[other.account.key]?.actual).find(Boolean);
    const fromFile = sum(sharing.map((other) => other.account.opening?.amount ?? 0n));
    const opening = actual ? toMoney(actual) - moved : stored || fromFile;
    const archived = existing?.archived ?? (account.own?.archived || surplus.has(plan));
    return { ...plan, archived, opening, balance: opening + moved };
  });
}
