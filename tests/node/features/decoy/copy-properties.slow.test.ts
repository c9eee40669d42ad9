import { ALL_CHANGES, listChanges } from '@/database/changes';
import { walletBalances } from '@/database/sums';
import { seededRng } from '@/features/decoy/generator/rng';
import { addLabel } from '@/features/labels/labels.service';
import { walletStatements } from '@/features/reports/balances.repository';
import { saveTransaction } from '@/features/transactions/transactions.service';
import { saveWallet } from '@/features/wallets/wallets.service';
import { sum, toMoney } from '@/ledger/money';
import { removal } from '@/ledger/records';

import { installed, save } from '../../../support/devices';
import { daysAgo, TODAY } from '../../../support/ledgers';
import { expectBooksToAddUp } from '../reports/adds-up';
import { copy, DAY, decrypted, heldIn, MINUTE, update } from './support/decoys';
import { randomBooks } from './support/random-books';

const SEEDS = Array.from({ length: Number(process.env.RUNS ?? 3) }, (_, seed) => seed);

const liveIn = async (vault) =>
  (await vault.read(({ books }) => listChanges(books, ALL_CHANGES, 9999)))
    .map(({ record }) => record)
    .filter(({ deleted }) => !deleted);

/** The rules of a copy, worked out apart from the app: what may show, and each copied wallet's movements. */
function expected(records, { wallets, loans, labels, leftOut, edits, crossing, receipts, places }) {
  const of = (kind) => records.filter(({ record }) => record === kind);
  const ticked = (id) => !id || labels[id];
  const debts = of('debt').filter(
    (one) => loans.includes(one.id) && wallets.includes(one.walletId) && ticked(one.personId),
  );
  const shown = [...of('wallet').filter(({ id }) => wallets.includes(id)), ...debts];
  const photos = places ? shown.flatMap(({ locationPhotoId }) => locationPhotoId ?? []) : [];
  const moves = Object.fromEntries(wallets.map((id) => [id, []]));

  for (const original of of('transaction').filter(({ id }) => !leftOut.includes(id))) {
    const { id, walletId, toWalletId, amount, toAmount, debtId, origin } = original;
    const sides = [[walletId, original.direction === 'in' ? 'in' : 'out', amount]];
    if (toWalletId) sides.push([toWalletId, 'in', toAmount ?? amount]);
    const near = sides.filter(([wallet]) => wallets.includes(wallet));
    if (near.length === 0 || (debtId && !debts.some((debt) => debt.id === debtId))) continue;
    const crosses = origin || near.length < sides.length;
    const told = {
      ...(crosses ? { amount: near[0][2], categoryId: crossing[near[0][1]] } : original),
      ...edits[id],
    };
    if ((crosses && !told.categoryId) || !ticked(told.categoryId) || !ticked(told.personId)) continue;
    shown.push(
      { ...told, balanceSet: null, unknownValues: null },
      ...records.filter((one) => [told.categoryId, told.personId].includes(one.id)),
    );
    if (receipts && told.receiptPhotoId) photos.push(told.receiptPhotoId);
    for (const [wallet, way, value] of near)
      moves[wallet].push(way === 'in' ? toMoney(value) : -toMoney(value));
  }
  shown.push(...of('person').filter(({ id }) => debts.some(({ personId }) => personId === id)));
  return { shown, moves, photos, debts };
}

const wordsOf = ({ name, note, unitNote, unknownValues }) =>
  [name, note?.split(' ')[0], unitNote, ...Object.values(unknownValues ?? {})].filter(Boolean);
const amountsOf = (record) =>
  ['amount', 'toAmount', 'debtAmount', 'principal', 'openingBalance', 'balanceSet'].flatMap(
    (field) => record[field] ?? [],
  );
const picturesOf = async (vault, ids) =>
  (await Promise.all(ids.map(vault.readPhoto))).map((image) => Buffer.from(image).toString()).sort();

async function expectFaithful(device, choices) {
  const { gate, vault } = device;
  const real = await liveIn(vault);
  const { shown, moves, photos, debts } = expected(real, choices);
  const [secretWords, secretAmounts] = [wordsOf, amountsOf].map((valuesOf) => {
    const allowed = new Set(shown.flatMap(valuesOf));
    return real.flatMap(valuesOf).filter((value) => !allowed.has(value));
  });

  const { image, log, preferences } = await decrypted(device);
  const bytes = Buffer.concat([image, log, Buffer.from(JSON.stringify(preferences))]);
  expect(secretWords.length).toBeGreaterThan(20);
  expect(secretWords.filter((word) => bytes.includes(word))).toEqual([]);
  expect(
    real.filter(({ id }) => bytes.includes(id) || bytes.includes(id.replaceAll('-', ''), 'hex')),
  ).toEqual([]);
  const harmless = shown.filter(({ note }) => !secretWords.some((word) => note?.includes(word)));
  expect(harmless.flatMap(wordsOf).filter((word) => !bytes.includes(word))).toEqual([]);

  await gate.withOtherVault(vault, async (decoy) => {
    const held = await liveIn(decoy);
    expect(held.flatMap(amountsOf).filter((amount) => secretAmounts.includes(amount))).toEqual([]);
    expect(
      held.filter(({ record, origin, importedAt }) => record === 'recipe' || origin || importedAt),
    ).toEqual([]);
    const references = held.flatMap((record) =>
      Object.entries(record).filter(([field, id]) => id && field.endsWith('Id')),
    );
    expect(references.filter(([, target]) => !held.some(({ id }) => id === target))).toEqual([]);

    await expectBooksToAddUp(decoy);
    const { catalog } = decoy.state.getState();
    expect(catalog.debts.size).toBe(debts.length);
    expect(await picturesOf(decoy, [...catalog.photos.keys()])).toEqual(await picturesOf(vault, photos));
    const balances = await decoy.read(walletBalances);
    const statements = await decoy.read((reader) =>
      walletStatements(reader, { range: { from: daysAgo(200), to: daysAgo(-30) } }),
    );
    for (const { id, name, openingBalance } of real.filter((one) => one.id in moves)) {
      const { wallet, own } = statements.find((one) => one.wallet.name === name);
      const typed = held
        .filter(({ walletId, note }) => walletId === wallet.id && note === 'typed')
        .map(({ amount }) => -toMoney(amount));
      expect(sum(Object.values(own.flows).map(({ value }) => value))).toBe(sum([...moves[id], ...typed]));
      expect(own.closing).toBe(toMoney(openingBalance) + sum([...moves[id], ...typed]));
      expect(balances.get(wallet.id)).toBe(own.closing);
    }
  });
}

function randomChoices(rng, records, { word }) {
  const idsOf = (wanted, odds) =>
    records.filter((one) => wanted(one) && rng.happens(odds)).map(({ id }) => id);
  const is =
    (kind) =>
    ({ record }) =>
      record === kind;
  const labels = Object.fromEntries(
    idsOf(({ record }) => record === 'category' || record === 'person', 1).map((id) => [
      id,
      rng.happens(0.75),
    ]),
  );
  const category = (kind) => rng.pick(idsOf((one) => one.kind === kind && labels[one.id], 0.7)) ?? null;
  const isExpense = (one) => one.direction === 'out' && !one.debtId && !one.adjustment;
  return {
    wallets: rng.shuffled(idsOf(is('wallet'), 1)).slice(0, rng.whole(1, 4)),
    loans: idsOf(is('debt'), 0.6),
    labels,
    crossing: { out: category('expense'), in: category('income') },
    leftOut: idsOf(is('transaction'), 0.1).filter((id) => !records.find((one) => one.id === id).debtId),
    edits: Object.fromEntries(
      idsOf(isExpense, 0.1).map((id) => [id, { note: word(), categoryId: category('expense') }]),
    ),
    receipts: rng.happens(0.5),
    places: rng.happens(0.5),
  };
}

test.each(SEEDS)(
  'a copy and its updates hold what was chosen, and no trace of the rest (seed %i)',
  async (seed) => {
    const rng = seededRng(`copy ${seed}`);
    const books = randomBooks(rng);
    const device = await installed({ ledger: books.ledger, decoy: {}, premium: true, now: Date.now() + DAY });
    const { gate, vault, time } = device;
    const plainEntries = async () =>
      rng.shuffled(
        (await liveIn(vault)).filter((one) => one.direction === 'out' && !one.debtId && !one.adjustment),
      );
    const owners = [
      ...(await plainEntries()).slice(0, 4),
      ...[...vault.state.getState().catalog.wallets.values()].slice(0, 2),
    ];
    await vault.write(() =>
      owners.flatMap((owner) => {
        const photo = books.photoOf(owner, owner.record === 'wallet' ? 'location' : 'receipt');
        return [photo, { ...owner, [`${photo.kind}PhotoId`]: photo.id }];
      }),
    );

    let choices = randomChoices(rng, await liveIn(vault), books);
    await copy(device, choices);
    await expectFaithful(device, choices);

    const typed = await gate.withOtherVault(vault, async (decoy) => {
      await saveWallet(decoy, { name: 'Purse', type: 'cash', currency: 'USD', openingBalance: '20' });
      const ids = [];
      for (const { id: walletId, archived } of decoy.state.getState().catalog.wallets.values())
        if (!archived)
          ids.push(
            await saveTransaction(decoy, {
              walletId,
              direction: 'out',
              amount: '3.5',
              date: TODAY,
              note: 'typed',
            }),
          );
      return ids;
    });

    for (const chooseAgain of [false, true]) {
      time.wall += 30 * MINUTE;
      const [corrected, moved, deleted] = await plainEntries();
      const categoryId = await addLabel(vault, 'expense', books.word());
      const personId = await addLabel(vault, 'person', books.word());
      const fresh = (more) => ({
        id: vault.newId(),
        walletId: choices.wallets[0],
        direction: 'out',
        amount: books.amount(),
        date: TODAY,
        ...more,
      });
      await save(vault, {
        transactions: [books.entry(), books.entry(), fresh({}), fresh({ categoryId }), fresh({ personId })],
      });
      await vault.write(() => [
        { ...corrected, amount: books.amount(), note: books.word() },
        { ...moved, walletId: rng.pick(books.ledger.wallets).id },
        removal(deleted),
      ]);
      if (chooseAgain) choices = randomChoices(rng, await liveIn(vault), books);
      await update(device, chooseAgain && (() => choices));
      await expectFaithful(device, choices);
      const after = await decrypted(device);
      expect([corrected, deleted].flatMap(wordsOf).filter((word) => after.image.includes(word))).toEqual([]);

      const kept = (await heldIn(device, 'transaction')).filter(
        ({ note, amount }) => note === 'typed' && amount === '3.5',
      );
      expect(kept.map(({ id }) => id).sort()).toEqual(typed.sort());
      await update(device);
      expect((await decrypted(device)).image.equals(after.image)).toBe(true);
    }
    await gate.stop();
  },
);
