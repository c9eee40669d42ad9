import type { Reader } from '@/database/reader';
import type { LabelKind } from '@/features/labels/labels.service';
import type { Day } from '@/ledger/calendar';
import { isIsoCurrency } from '@/ledger/currency';
import { memoized } from '@/ledger/memoized';
import { magnitude, toDecimal } from '@/ledger/money';
import type { Draft, WalletType } from '@/ledger/records';

import type { Account } from '../history/history.types';
import { wordsIn } from '../values/words';
import type { Identified } from './identities';
import {
  categoryKind,
  changesOpening,
  type ImportPlan,
  labelIds,
  labelKey,
  type PlannedEntry,
} from './plan-import';
import type { WalletPlan } from './wallet-plans';

const TYPE_WORDS: [WalletType, RegExp][] = [
  ['cash', /^(cash|efectivo|dinheiro|especes|bargeld|contanti|gotowka|tunai|наличные|现金|現金|현금)$/],
  ['savings', /^(savings?|ahorros?|poupanca|epargne|sparkonto)$/],
  ['bank', /^(checking|chequing|card|banco|banque|banca|girokonto)$|bank/],
];

function walletType({ name, account: { currency } }: WalletPlan): WalletType {
  if (!isIsoCurrency(currency)) return 'crypto';
  return TYPE_WORDS.find(([, pattern]) => wordsIn(name).some((word) => pattern.test(word)))?.[0] ?? 'other';
}

function walletDrafts(plan: WalletPlan, createdAt: number, today: Day): Draft[] {
  const { id, name, archived, existing, legs, account } = plan;
  const openingBalance = toDecimal(plan.opening);
  if (!id || existing) return existing && changesOpening(plan) ? [{ ...existing, openingBalance }] : [];
  const { type = walletType(plan), unitNote = null } = account.own ?? {};
  const heldSince = account.opening ? account.opening.date : (legs[0]?.date ?? today);
  const fields = { name, type, currency: account.currency, openingBalance, unitNote, archived, heldSince };
  return [{ record: 'wallet', id, ...fields, locationPhotoId: null, createdAt }];
}

type Occasion = { importedAt: number; newId: () => string };

/** A plan as one write, with the record that lets it be undone. */
export function draftsOf(
  { catalog, today }: Reader,
  file: Identified,
  plan: ImportPlan,
  { importedAt, newId }: Occasion,
) {
  const walletIds = new Map(plan.wallets.map(({ account, id }) => [account, id]));
  const walletId = (account: Account) => walletIds.get(account) as string;
  const labels = labelIds(catalog);
  const labelsOf = memoized((kind: LabelKind) =>
    memoized((name: string) => labels.get(labelKey(kind, name)) ?? null),
  );

  const entities: Draft[] = plan.wallets.flatMap((wallet, at, all) =>
    walletDrafts(wallet, importedAt - all.length + at, today),
  );
  for (const { kind, name, icon } of plan.labels) {
    const id = newId();
    labels.set(labelKey(kind, name), id);
    entities.push(
      kind === 'person' ? { record: 'person', id, name } : { record: 'category', id, name, kind, icon },
    );
  }
  for (const { id, listed } of plan.debts.values()) {
    if (!listed) continue;
    const { account, person, ...debt } = listed;
    const personId = labelsOf('person')(person) as string;
    entities.push({
      ...debt,
      record: 'debt',
      id,
      personId,
      walletId: walletId(account),
      createdAt: importedAt,
    });
  }
  for (const rate of plan.rates) entities.push({ ...rate, record: 'rate', id: newId() });

  const reopened = plan.wallets.flatMap((wallet) => (changesOpening(wallet) && wallet.existing) || []);
  entities.push({
    record: 'import',
    id: file.deriveId('import', plan.entries[0]?.id ?? newId(), String(plan.entries.length)),
    source: file.source,
    createdAt: importedAt,
    added: entities.map(({ id }) => id).filter((id) => !catalog.wallets.has(id)),
    formerOpenings: Object.fromEntries(reopened.map(({ id, openingBalance }) => [id, openingBalance])),
    formerCurrency: plan.baseCurrency ? catalog.baseCurrency : null,
  });
  if (plan.baseCurrency)
    entities.push({ record: 'profile', id: catalog.profile?.id ?? newId(), baseCurrency: plan.baseCurrency });

  function transactionOf({ id, leg, arrival }: PlannedEntry, at: number): Draft {
    const debtId = plan.debts.get(leg.own?.debt ?? '')?.id ?? null;
    const earnedOrSpent = (leg.kind === 'plain' || leg.kind === 'refund') && !leg.own?.debt;
    const converted =
      arrival && (arrival.account.currency !== leg.account.currency || arrival.amount !== -leg.amount);
    return {
      record: 'transaction',
      id,
      walletId: walletId(leg.account),
      toWalletId: arrival ? walletId(arrival.account) : null,
      direction: arrival ? 'transfer' : leg.amount > 0n ? 'in' : 'out',
      amount: toDecimal(magnitude(leg.amount)),
      toAmount: converted ? toDecimal(arrival.amount) : null,
      categoryId: labelsOf(categoryKind(leg))(leg.category),
      personId: labelsOf('person')(leg.person),
      date: leg.date,
      note: leg.note || arrival?.note || null,
      receiptPhotoId: null,
      debtId,
      adjustment: !arrival && !debtId && !earnedOrSpent,
      // Keeps the file's order within each day.
      createdAt: importedAt - plan.entries.length + at,
      debtAmount: debtId && leg.debtAmount,
      origin: leg.own?.origin ?? null,
      importedAt,
    };
  }

  return [...entities, ...plan.entries.map(transactionOf)];
}
