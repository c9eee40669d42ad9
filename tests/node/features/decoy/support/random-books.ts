import { randomUUID } from 'node:crypto';

import { aCategory, aLedger, aLoan, anEntry, aPerson, aWallet, daysAgo } from '../../../../support/ledgers';

/** Books with something of every kind, in which no two names, notes or amounts are alike. */
export function randomBooks(rng) {
  let serial = 1000;
  const word = () => `${rng.pick(['Qz', 'Жэ', '秘密'])}${serial++}x`;
  const amount = () => `${serial++}.${rng.whole(0, 9)}${rng.whole(1, 9)}`;
  const times = (count, make) => Array.from({ length: count }, make);
  const maybe = (odds, make) => (rng.happens(odds) ? make() : null);
  const date = () => daysAgo(rng.whole(0, 90));

  const wallets = times(5, () =>
    aWallet({
      name: word(),
      currency: rng.pick(['USD', 'USD', 'EUR']),
      openingBalance: amount(),
      unitNote: maybe(0.5, word),
      heldSince: maybe(0.5, date),
      archived: rng.happens(0.1),
    }),
  );
  const categories = times(8, (_, at) => ({
    ...aCategory(word(), at < 2 ? 'income' : 'expense'),
    icon: 'gift',
  }));
  const people = times(4, () => aPerson(word()));
  const otherThan = (wallet) => rng.pick(wallets.filter((one) => one !== wallet));
  const note = () =>
    maybe(0.7, () => `${word()} ${maybe(0.2, () => rng.pick([...wallets, ...people]).name) ?? 'too'}`);

  function entry() {
    const wallet = rng.pick(wallets);
    const made = (direction, more) =>
      anEntry(wallet, direction, amount(), { date: date(), note: note(), ...more });
    const [to, category] = [otherThan(wallet), rng.pick(categories)];
    if (rng.happens(0.2))
      return made('transfer', {
        toWalletId: to.id,
        toAmount: to.currency === wallet.currency ? null : amount(),
      });
    if (rng.happens(0.12)) {
      const cause = rng.happens(0.5)
        ? { origin: 'deletedWallet' }
        : { balanceSet: amount(), balanceTurn: serial };
      return made(rng.pick(['in', 'out']), { adjustment: true, ...cause });
    }
    return made(category.kind === 'income' || rng.happens(0.1) ? 'in' : 'out', {
      categoryId: maybe(0.9, () => category.id),
      personId: maybe(0.3, () => rng.pick(people).id),
      importedAt: maybe(0.1, () => serial),
      ...maybe(0.1, () => ({ unknownValues: { 40: word() } })),
    });
  }

  const loans = times(6, () => {
    const wallet = rng.pick(wallets);
    const direction = rng.pick(['lent', 'borrowed']);
    const more = {
      note: word(),
      owedSince: maybe(0.3, () => daysAgo(99)),
      forgivenOn: maybe(0.2, () => daysAgo(0)),
    };
    const { debt, entry: opening } = aLoan(wallet, rng.pick(people), direction, `9${amount()}`, {
      date: daysAgo(95),
      ...more,
    });
    const via = rng.happens(0.6) ? wallet : otherThan(wallet);
    const repayment = anEntry(via, direction === 'lent' ? 'in' : 'out', amount(), {
      ...{ debtId: debt.id, personId: debt.personId, date: date() },
      debtAmount: via.currency === wallet.currency ? null : amount(),
    });
    return { debt, entries: debt.owedSince ? [repayment] : [opening, repayment] };
  });

  const ledger = aLedger({
    ...{ wallets, categories, people },
    rates: { EUR: { '2001-01': '1.05', [daysAgo(20).slice(0, 7)]: '1.15' } },
    debts: loans.map(({ debt }) => debt),
    transactions: [...times(120, entry), ...loans.flatMap(({ entries }) => entries)],
  });
  const photoOf = ({ id: ownerId }, kind) => ({
    ...{ record: 'photo', id: randomUUID(), kind, cipherFile: '', createdAt: 1, ownerId },
    image: new TextEncoder().encode(word()),
  });
  return { ledger, entry, word, amount, photoOf };
}
