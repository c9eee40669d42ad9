import { kindOf } from '@/features/labels/labels.service';
import { nameKey } from '@/ledger/text-match';
import { currencyOf } from '@/ledger/wallet-rules';

const catalogOf = (vault) => vault.state.getState().catalog;
const repeated = (values) => values.filter((value, at) => values.indexOf(value) !== at);

/** What a transaction's figure means: how much of which currency, which way, and what it does to a debt. */
function meaningOf(catalog, transaction) {
  const { id, walletId, toWalletId, direction, amount, toAmount, debtId, balanceSet } = transaction;
  const money = (way, figure, wallet = walletId) => `${id} ${way} ${figure} ${currencyOf(catalog, wallet)}`;
  if (balanceSet) return [money('set to', balanceSet)];
  if (toWalletId) return [money('out', amount), money('in', toAmount ?? amount, toWalletId)];
  const debt = catalog.debts.get(debtId);
  return [money(direction, amount), ...(debt ? [money(`${debt.direction} ${direction}`, amount)] : [])];
}

/** Watches what the owner does on every device, and then holds the shared books to sync's rules. */
export function witness(vault, start) {
  const [deleted, made, typed, neverSeen] = [new Set(), new Set(), new Set(), new Set()];
  const fromNewerRelease = start.filter(({ unknownValues }) => unknownValues);

  function saw(device, changed) {
    const catalog = catalogOf(device);
    for (const record of changed) {
      if (record.deleted) deleted.add(record.id);
      const photoId = record.receiptPhotoId ?? record.locationPhotoId;
      if (photoId && !catalog.photos.has(photoId)) neverSeen.add(photoId);
      if (record.deleted || record.record !== 'transaction') continue;
      if (record.origin === 'deletedWallet') deleted.add(record.id);
      else if (!record.adjustment) made.add(record.id);
      for (const meaning of meaningOf(catalog, record)) typed.add(meaning);
    }
  }
  saw(vault, start);

  async function expectRulesToHold(device, records) {
    const catalog = catalogOf(device);
    const live = records.filter((record) => !record.deleted);
    const byId = new Map(live.map((record) => [record.id, record]));
    const transactions = live.filter(({ record }) => record === 'transaction');
    const shown = live.flatMap((record) => record.receiptPhotoId ?? record.locationPhotoId ?? []);
    for (const id of catalog.photos.keys()) await device.readPhoto(id);

    const broken = {
      revived: [...catalog.wallets.keys(), ...catalog.debts.keys()].filter((id) => deleted.has(id)),
      namesakes: repeated(
        [...catalog.categories.values(), ...catalog.people.values()].map(
          (one) => kindOf(one) + nameKey(one.name),
        ),
      ),
      setTwice: repeated(
        transactions
          .filter(({ balanceSet }) => balanceSet)
          .map((one) => `${one.walletId} ${one.balanceTurn}`),
      ),
      leftOnMerged: live.filter(({ personId, categoryId }) =>
        [personId, categoryId].some((id) => byId.get(byId.get(id)?.intoId)?.name),
      ),
      nameless: [...catalog.debts.values()].filter(({ personId }) => !catalog.people.has(personId)),
      outOfStep: transactions.filter(
        ({ debtId, personId }) => (catalog.debts.get(debtId)?.personId ?? personId) !== personId,
      ),
      neverTyped: transactions
        .flatMap((one) => meaningOf(catalog, one))
        .filter((meaning) => !typed.has(meaning)),
      // An edit made on a device that lacked the picture cannot keep it.
      photosLost: shown.filter((id) => !catalog.photos.has(id) && !neverSeen.has(id)),
      photosLeft: [...catalog.photos.keys()].filter((id) => !shown.includes(id)),
      moneyLost: [...made].filter((id) => !deleted.has(id) && !byId.has(id)),
      unknownLost: fromNewerRelease.filter(({ id }) => !deleted.has(id) && !byId.get(id)?.unknownValues),
    };
    expect(
      Object.entries(broken).flatMap(([rule, cases]) => cases.map((one) => `${rule}: ${one.id ?? one}`)),
    ).toEqual([]);
  }

  return { saw, expectRulesToHold };
}
