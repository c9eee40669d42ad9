import { shiftDay } from '@/ledger/calendar';
import { MAX_WHOLE_DIGITS, type Money, ONE, proportion, sum, toMoney } from '@/ledger/money';
import { Refusal } from '@/ledger/refusal';
import { nameKey } from '@/ledger/text-match';

import { type Plan, type PlannedWallet, signed, spendable, type Wish } from '../plan';
import { inventBills, inventIncome } from './commitments';
import { daysOf, MONTH_DAYS } from './days';
import { ATTEMPTS, lifeOf, LIVELY_SHARE, type Request, USUAL_LUNCHES } from './life';
import { least, most, type Prices, pricesIn, scaled } from './prices';
import { monthlyNet, occurrences } from './recurring';
import { inOrder, settle } from './settle';

const PARTS = [
  { type: 'bank', field: 'bankName', names: ['Bank', 'Card', 'Debit', 'Debit card', 'Bank account'] },
  { type: 'cash', field: 'cashName', names: ['Cash', 'Cash', 'Wallet'] },
  { type: 'savings', field: 'savingsName', names: ['Savings', 'Savings account'] },
] as const;

/** In lunches: the total when none is given, and the least that a month's income can be without looking odd. */
const USUAL_TOTAL = 110;
const LEAST_INCOME = 22;
const LARGEST = ONE * 10n ** BigInt(MAX_WHOLE_DIGITS) - ONE;

/** The wallets that the owner named, or else such as suit the total. Those that are there already play their parts. */
function castWallets({ brief, holdings, rng, newId }: Request, wealth: number): PlannedWallet[] {
  const named = PARTS.filter(({ field }) => brief[field]);
  const usual = wealth < 8 ? PARTS.slice(1, 2) : PARTS.slice(0, wealth > rng.between(150, 400) ? 3 : 2);
  const parts = named.some(({ type }) => type !== 'savings') ? named : [...new Set([...usual, ...named])];
  const { currency } = brief;
  const cast: PlannedWallet[] = [];
  const free = () => holdings.wallets.filter((one) => one.currency === currency && !cast.includes(one));
  let { room } = holdings;
  for (const { type, field, names } of parts) {
    const name = brief[field] || rng.pick(names);
    const isNamesake = (one: PlannedWallet) => nameKey(one.name) === nameKey(name);
    if (brief[field] && cast.some(isNamesake)) throw new Refusal('Another wallet has that name.', field);
    const there = free().find(isNamesake) ?? free().find((one) => !brief[field] && one.type === type);
    if (there) cast.push(there);
    else if (!cast.some(isNamesake) && room-- > 0)
      cast.push({ id: newId(), name, type, currency, held: 0n, reserved: 0n, added: 0n, isNew: true });
  }
  return cast.length > 0 ? cast : free().slice(0, 1);
}

/** Walks back from today's total, and leaves out any income that would have had to be owed beforehand. */
function endingOn(total: Money, wishes: readonly Wish[]) {
  let [opening, lowest] = [total, total];
  const kept = [...wishes].reverse().filter((wish) => {
    if (signed(wish) > opening) return false;
    opening -= signed(wish);
    lowest = least(lowest, opening);
    return true;
  });
  return { wishes: kept.reverse(), opening, lowest, isWhole: kept.length === wishes.length };
}

function budgetFor(wealth: number, { rng }: Request, prices: Prices) {
  const lunches = USUAL_LUNCHES * (wealth / USUAL_TOTAL) ** 0.22 * rng.factor(0.2);
  return prices.lunches(Math.min(lunches, 2 * USUAL_LUNCHES, 3 + 6 * wealth));
}

/** A few wallets and some months of everyday entries that end near the total. */
export function drawFill(request: Request): Plan {
  const { brief, holdings, today, rng, newId } = request;
  const { currency } = brief;
  const prices = pricesIn(currency);
  if (!prices) throw new Refusal('Choose a currency from the list.', 'currency');
  const wanted = brief.total
    ? toMoney(brief.total)
    : most(prices.lunches(USUAL_TOTAL), toMoney(brief.pay || '0') * 2n);
  const wealth = proportion(wanted, prices.lunch);
  const there = sum(holdings.wallets.filter((one) => one.currency === currency).map(({ held }) => held));
  const total = prices.exact(scaled(wanted, rng.between(0.97, 1.03)) - there);

  const [main, ...others] = castWallets(request, wealth);
  if (!main)
    throw new Refusal(
      'There is no room for another wallet. Choose the currency of one that is there.',
      'currency',
    );
  const [pocket, savings] = ['cash', 'savings'].map((type) => others.find((one) => one.type === type));
  const life = lifeOf(
    request,
    prices,
    { main: main.id, pocket: pocket?.id, savings: savings?.id },
    holdings.history,
  );
  const range = { from: shiftDay(today, -rng.whole(96, 135)), to: today };
  const days = daysOf(range);

  const usual = budgetFor(wealth, request, prices);
  const bills = inventBills(life, usual);
  const givenPay = brief.pay ? inventIncome(life, usual, total) : [];
  // A pay that the total cannot hold is tried again: a smaller one if the owner left it open, or else more spending.
  function attempt(tried: number) {
    const spare = scaled(monthlyNet([...givenPay, ...bills]), rng.between(0.97, 1.03) + tried / 20);
    const everyday = life.everyday(days, givenPay.length > 0 ? most(spare, usual / 4n) : usual);
    const outgoings = scaled(-sum(everyday.map(signed)), MONTH_DAYS / days.length) - monthlyNet(bills);
    const income = scaled(outgoings, rng.between(1, 1.25) - tried / 10);
    const pay =
      brief.pay || outgoings > life.prices.lunches(LEAST_INCOME) ? inventIncome(life, income, total) : [];
    return { outgoings, ...endingOn(total, inOrder(occurrences([...pay, ...bills], range, life), everyday)) };
  }
  const monthAgo = shiftDay(today, -30);
  const isLively = (wishes: readonly Wish[]) =>
    wishes.filter(({ date }) => date > monthAgo).length >= (LIVELY_SHARE * wishes.length * 30) / days.length;
  let story = attempt(0);
  for (let tried = 1; tried < ATTEMPTS && !(story.isWhole && isLively(story.wishes)); tried += 1)
    story = attempt(tried);

  const share = (part: number, limit: Money) => {
    const value = least(scaled(story.lowest, part), limit);
    return value < prices.lunch ? 0n : prices.round(value, 8);
  };
  const inPocket = pocket ? share(0.15, prices.lunches(rng.between(1, 5))) : 0n;
  const saved = savings
    ? share(0.75, story.lowest) + share(0.2, story.lowest / 4n - story.outgoings * 2n)
    : 0n;
  const openings = new Map([
    [pocket, inPocket],
    [savings, saved],
    [main, least(LARGEST - most(there, 0n), story.opening - inPocket - saved)],
  ]);
  // What was typed by hand adds up by itself, so the invented entries live on what is added alone.
  const wallets = [...new Set([...holdings.wallets, main, ...others])].map((wallet) => ({
    ...wallet,
    reserved: wallet.held,
    added: openings.get(wallet) ?? 0n,
  }));
  const entries = settle(story.wishes, spendable(wallets), life).map((entry) => ({ ...entry, id: newId() }));
  return { currency, wallets, labels: life.labels.all, entries, dropped: [], lacksPay: !story.isWhole };
}
