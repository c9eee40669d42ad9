import { aCategory, aLedger, aLoan, anEntry, aPerson, aWallet, daysAgo } from '../../support/ledgers';

/** Two sets of amounts with other magnitudes, another ranking and, in the second, a balance below zero. */
export const MODEST = {
  cash: '1840.50',
  bank: '5200',
  coins: '0.084',
  grams: '12.5',
  rate: '61250',
  food: '62.35',
  rent: '850',
  fares: '14.20',
  wages: '2400',
  moved: '300',
  bought: '0.005',
  counted: '7.80',
  lent: '437.50',
  repaid: '100',
  borrowed: '60',
};
export const WILD = {
  cash: '3',
  bank: '-999999999999',
  coins: '123456.12345678',
  grams: '0.001',
  rate: '0.07',
  food: '9876543210.99',
  rent: '0.01',
  fares: '4500',
  wages: '1',
  moved: '123456789012345',
  bought: '21',
  counted: '40000',
  lent: '9',
  repaid: '8.99',
  borrowed: '7000000',
};

const wallets = {
  cash: aWallet({ name: 'Cash at home' }),
  bank: aWallet({ name: 'Everyday account', type: 'bank' }),
  coins: aWallet({ name: 'Cold storage', type: 'crypto', currency: 'BTC', heldSince: daysAgo(15) }),
  grams: aWallet({ name: 'Gold coins', type: 'gold', currency: 'GOLD-G' }),
};
const deletedElsewhere = aWallet();
const categories = {
  food: aCategory('Groceries'),
  rent: aCategory('Rent'),
  fares: aCategory('Transport'),
  wages: aCategory('Wages', 'income'),
};
const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];

/** Something of every kind, so that each screen has rows to show. */
export function tourLedger(amounts) {
  const { cash, bank, coins } = wallets;
  const lent = aLoan(cash, ana, 'lent', amounts.lent, {
    date: daysAgo(20),
    dueDate: daysAgo(2),
    note: `${amounts.lent} for the van`,
  });
  const borrowed = aLoan(cash, ben, 'borrowed', amounts.borrowed, { date: daysAgo(9) });
  const filed = (wallet, direction, name, age, more = {}) =>
    anEntry(wallet, direction, amounts[name], {
      categoryId: categories[name].id,
      date: daysAgo(age),
      ...more,
    });
  return aLedger({
    wallets: Object.entries(wallets).map(([name, wallet]) => ({ ...wallet, openingBalance: amounts[name] })),
    categories: Object.values(categories),
    people: [ana, ben],
    rates: { BTC: { [daysAgo(400).slice(0, 7)]: amounts.rate, [daysAgo(45).slice(0, 7)]: amounts.wages } },
    debts: [lent.debt, borrowed.debt],
    transactions: [
      ...[5, 36, 67, 98, 129, 200].flatMap((age) => [
        filed(bank, 'in', 'wages', age + 1),
        filed(bank, 'out', 'rent', age),
        filed(cash, 'out', 'food', age - 4, {
          personId: ana.id,
          note: `about ${amounts.food} at the market`,
        }),
        filed(cash, 'out', 'fares', age - 2, { personId: ben.id }),
      ]),
      anEntry(bank, 'transfer', amounts.moved, { toWalletId: cash.id, date: daysAgo(7) }),
      anEntry(bank, 'transfer', amounts.moved, {
        toWalletId: coins.id,
        toAmount: amounts.bought,
        date: daysAgo(8),
      }),
      anEntry(cash, 'out', amounts.counted, { adjustment: true, date: daysAgo(11) }),
      anEntry(coins, 'out', amounts.bought, { date: daysAgo(-40) }),
      anEntry(deletedElsewhere, 'out', amounts.fares, { date: daysAgo(3) }),
      lent.entry,
      borrowed.entry,
      anEntry(cash, 'in', amounts.repaid, { debtId: lent.debt.id, personId: ana.id, date: daysAgo(6) }),
    ],
  });
}

/** A decoy whose last entry is three weeks old. */
export function staleDecoy(amounts) {
  const ledger = tourLedger(amounts);
  return {
    ledger: {
      ...ledger,
      debts: [],
      transactions: ledger.transactions.filter(({ date }) => date < daysAgo(21)),
    },
  };
}

/** Gives the cash wallet a location photo: a drawn square of this colour. */
export const withPhoto =
  (colour) =>
  ({ vault }) => {
    const id = vault.newId();
    return vault.write(({ catalog }) => [
      {
        record: 'photo',
        id,
        kind: 'location',
        cipherFile: '',
        createdAt: 1,
        image: Buffer.from(JPEGS[colour], 'base64'),
      },
      { ...catalog.wallets.get(wallets.cash.id), locationPhotoId: id },
    ]);
  };

const JPEGS = {
  brown:
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/2wBDAQMDAwQDBAgEBAgQCwkLEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBD/wAARCAAIAAgDAREAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAABf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAVAQEBAAAAAAAAAAAAAAAAAAAHCP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AAk+Ht//2Q==',
  green:
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/2wBDAQMDAwQDBAgEBAgQCwkLEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBD/wAARCAAIAAgDAREAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAB//EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAVAQEBAAAAAAAAAAAAAAAAAAAGB//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AC8STJ//2Q==',
};
