import type { Reader } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { kindOf, type LabelKind } from '@/features/labels/labels.service';
import type { Catalog } from '@/ledger/catalog';
import { isIsoCurrency } from '@/ledger/currency';
import { toMoney } from '@/ledger/money';
import type { OnProgress } from '@/ledger/progress';
import { nameKey } from '@/ledger/text-match';

import { type LeftOut, leftOutAt, type Leg, type Listed, type ListedDebt } from '../history/history.types';
import { commonest } from '../values/tally';
import { findHeld, type Held, nextInLine } from './held';
import type { Identified } from './identities';
import {
  type Destination,
  findDestinations,
  planWallets,
  type WalletChoices,
  type WalletPlan,
} from './wallet-plans';

/** A transaction to be: one leg, or the two of a transfer. */
export type PlannedEntry = { id: string; leg: Leg; arrival?: Leg };

/** All that an import will do. The preview shows it, and `draftsOf` turns it into one write. */
export type ImportPlan = Pick<Listed, 'baseCurrency' | 'rates' | 'labels'> & {
  basis: string;
  wallets: WalletPlan[];
  /** By their ids in the file. A debt that the vault holds has no `listed`. */
  debts: Map<string, { id: string; listed?: ListedDebt }>;
  entries: PlannedEntry[];
  /** How many entries the vault holds already. */
  known: number;
  leftOut: LeftOut[];
};

/** A plan holds for as long as this stays the same. */
export const basisOf = ({ books, premium }: Reader) => `${books.lastChange} ${premium}`;

export const labelKey = (kind: LabelKind, name: string) => `${kind} ${nameKey(name)}`;

export const categoryKind = ({ kind, amount }: Leg) =>
  amount < 0n || kind === 'refund' ? 'expense' : 'income';

export const labelIds = ({ categories, people }: Catalog) =>
  new Map(
    [...categories.values(), ...people.values()].map((label) => [
      labelKey(kindOf(label), label.name),
      label.id,
    ]),
  );

function newLabels(catalog: Catalog, listed: Listed['labels'], entries: readonly PlannedEntry[]) {
  const used = { expense: new Set<string>(), income: new Set<string>(), person: new Set<string>() };
  for (const { leg } of entries) {
    used[categoryKind(leg)].add(leg.category);
    used.person.add(leg.person);
  }
  const named = (Object.keys(used) as LabelKind[]).flatMap((kind) =>
    [...used[kind]].map((name) => ({ kind, name, icon: null })),
  );
  const taken = new Set(labelIds(catalog).keys());
  return [...listed, ...named].filter(
    ({ kind, name }) => name && !taken.has(labelKey(kind, name)) && taken.add(labelKey(kind, name)),
  );
}

function planDebts({ books }: Reader, file: Identified, held: Held, destinations: readonly Destination[]) {
  const debts: ImportPlan['debts'] = new Map();
  for (const listed of file.debts) {
    const { id, earlier } = nextInLine(books, (turn) => file.deriveId('imported debt', listed.id, turn));
    const versions = [books.index.changes.get(listed.id)?.record ?? [], earlier].flat();
    const live = versions.find(({ record, deleted }) => record === 'debt' && !deleted);
    const wallet = destinations.find(({ account }) => account === listed.account);
    if (live) debts.set(listed.id, { id: live.id });
    else if (wallet?.id && !(wallet.existing && versions.some(held.deletedByOwner)))
      debts.set(listed.id, { id, listed });
  }
  return debts;
}

/** A vault with no wallets yet takes the file's currency as its base, or its total would leave everything out. */
function newBaseCurrency(catalog: Catalog, file: Identified, added: readonly Leg[]) {
  const used = added.map(({ account }) => account.currency);
  const wanted =
    file.baseCurrency ??
    (used.includes(catalog.baseCurrency) ? undefined : commonest(used.filter(isIsoCurrency)));
  return catalog.wallets.size === 0 && wanted !== catalog.baseCurrency ? wanted : undefined;
}

function newRates(catalog: Catalog, listed: Listed['rates']) {
  const keyOf = ({ base, currency, month }: Listed['rates'][number]) => [base, currency, month].join('\n');
  const rates = new Map(listed.map((rate) => [keyOf(rate), rate]));
  for (const rate of catalog.rates) rates.delete(keyOf(rate));
  return [...rates.values()];
}

/** Sets a file against the books as they stand. It writes nothing. */
export async function planImport(
  reader: Reader,
  file: Identified,
  choices: WalletChoices,
  report: OnProgress,
): Promise<ImportPlan> {
  const { books, catalog } = reader;
  const held = await findHeld(books, file, report);
  const destinations = findDestinations(reader, file, held, choices);
  const walletIds = new Map(destinations.map(({ account, id }) => [account, id]));
  const debts = planDebts(reader, file, held, destinations);

  const entries: PlannedEntry[] = [];
  const leftOut = [...file.leftOut];
  let known = 0;
  for (const entry of file.entries) {
    const leave = (why: string) => leftOut.push(leftOutAt(entry.place, why));
    const missing = held.missing(entry);
    if (missing === 'held') known++;
    else if (missing === 'deleted') leave('You have deleted it from this vault.');
    else {
      const [leg, arrival] = missing.legs.filter(({ account }) => walletIds.get(account));
      if (!leg) leave('Its wallet is left out.');
      else if (arrival && walletIds.get(leg.account) === walletIds.get(arrival.account))
        leave('It is a transfer from a wallet to itself.');
      else entries.push({ id: missing.id, leg, arrival });
    }
  }

  const added = entries.flatMap(({ leg, arrival }) => (arrival ? [leg, arrival] : leg));
  const wallets = planWallets(reader, destinations, {
    added,
    balances: await walletBalances(reader),
    choices,
  });
  for (const {
    account: { opening },
    existing,
  } of wallets)
    if (opening?.amount && existing && ![0n, opening.amount].includes(toMoney(existing.openingBalance)))
      leftOut.push(leftOutAt(opening.place, 'The wallet keeps its own opening balance.'));

  const debtors = [...debts.values()].flatMap(({ listed }) =>
    listed ? [{ kind: 'person' as const, name: listed.person, icon: null }] : [],
  );
  return {
    basis: basisOf(reader),
    wallets,
    debts,
    entries,
    known,
    leftOut,
    labels: newLabels(catalog, [...file.labels, ...debtors], entries),
    rates: newRates(catalog, file.rates),
    baseCurrency: newBaseCurrency(catalog, file, added),
  };
}

export const changesOpening = ({ existing, opening }: WalletPlan) =>
  existing !== undefined && toMoney(existing.openingBalance) !== opening;

/** The new records that are not entries. */
export const countAdded = ({ wallets, debts, labels, rates }: ImportPlan) =>
  wallets.filter(({ id, existing }) => id && !existing).length +
  [...debts.values()].filter(({ listed }) => listed).length +
  labels.length +
  rates.length;

export const changesNothing = (plan: ImportPlan) =>
  plan.entries.length + countAdded(plan) === 0 && !plan.wallets.some(changesOpening);
