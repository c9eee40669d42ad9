import { convertedRates } from '@/features/rates/rates.repository';
import { setBaseCurrency, setRate } from '@/features/rates/rates.service';
import { saveWallet } from '@/features/wallets/wallets.service';
import { rateIn } from '@/ledger/catalog';
import { toDecimal, toMoney } from '@/ledger/money';

import { catalogOf, home, open } from '../../../support/bookkeeping';
import { aWallet } from '../../../support/ledgers';

const january = { now: new Date('2027-01-07T12:00').getTime() };
const held = (currency, openingBalance) => aWallet({ currency, openingBalance, heldSince: '2026-08-10' });
const ratesOf = (vault, currency) =>
  ['2026-08', '2026-12', '2027-01'].map((month) => toDecimal(rateIn(catalogOf(vault), currency, month)));

test('a later rate leaves the past alone, wherever the first one was entered', async () => {
  const { vault } = await open(
    { wallets: [held('BTC', '1'), held('ETH', '1')], rates: { ETH: { '2027-01': '60000' } } },
    january,
  );
  await setRate(vault, { currency: 'BTC', month: '2027-01', rate: '60000' });
  await saveWallet(vault, {
    name: 'Bars',
    type: 'gold',
    currency: 'GOLD-KG',
    heldSince: '2026-08-10',
    rate: '60000',
  });
  for (const currency of ['BTC', 'ETH', 'GOLD-KG']) {
    await setRate(vault, { currency, month: '2027-01', rate: '70000' });
    expect(ratesOf(vault, currency)).toEqual(['60000', '60000', '70000']);
  }
});

test('another base currency is offered its rates, month by month', async () => {
  const wallets = [held('EUR', '100'), held('USD', '10'), held('BTC', '1')];
  const rates = {
    USD: { '2026-08': '0.8', '2027-01': '0.5' },
    BTC: { '2026-08': '40000', '2026-12': '48000' },
  };
  const { vault } = await open({ baseCurrency: 'EUR', wallets, rates }, january);
  expect(convertedRates(catalogOf(vault), 'GBP', { month: '2027-01', rate: toMoney('1.2') })).toContainEqual({
    currency: 'EUR',
    month: '2027-01',
    rate: '0.8333333333',
  });

  await setBaseCurrency(vault, 'USD', convertedRates(catalogOf(vault), 'USD'));
  expect(ratesOf(vault, 'EUR')).toEqual(['1.25', '1.25', '2']);
  expect(ratesOf(vault, 'BTC')).toEqual(['50000', '60000', '96000']);
  expect(await home(vault)).toMatchObject({ total: '96210', leftOut: [] });
  expect(convertedRates(catalogOf(vault), 'EUR')).toEqual([]);
});
