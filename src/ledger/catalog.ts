import type { Month } from './calendar';
import { type Money, ONE, toMoney } from './money';
import type {
  Category,
  Debt,
  FormerWallet,
  LiveRecord,
  Person,
  Photo,
  Profile,
  Rate,
  Wallet,
} from './records';

type RateStep = { month: Month; rate: Money };

/** Every live record but the transactions: small enough to keep in memory and read without waiting. */
export type Catalog = {
  profile: Profile | undefined;
  baseCurrency: string;
  /** Oldest first. */
  wallets: ReadonlyMap<string, Wallet>;
  /** By the id that the wallet had. */
  formerWallets: ReadonlyMap<string, FormerWallet>;
  /** By name. */
  categories: ReadonlyMap<string, Category>;
  /** By name. */
  people: ReadonlyMap<string, Person>;
  /** Oldest first. */
  debts: ReadonlyMap<string, Debt>;
  photos: ReadonlyMap<string, Photo>;
  /** For every base currency, by month. Two devices may each have made one for a month; the later in this list counts. */
  rates: readonly Rate[];
  /** The rates in force for the base currency, by currency and then by month. */
  rateSteps: ReadonlyMap<string, readonly RateStep[]>;
};

const compare = <T>(a: T, b: T) => (a < b ? -1 : a > b ? 1 : 0);
const byId = <Item extends { id: string }>(items: Item[]) => new Map(items.map((item) => [item.id, item]));

export function catalogOf(records: readonly LiveRecord[]): Catalog {
  const sorted = <Kind extends LiveRecord['record']>(
    kind: Kind,
    key: (item: Extract<LiveRecord, { record: Kind }>) => string | number,
  ) =>
    records
      .filter((item): item is Extract<LiveRecord, { record: Kind }> => item.record === kind)
      .sort((a, b) => compare(key(a), key(b)) || a.updatedAt - b.updatedAt || compare(a.id, b.id));
  const name = (item: { name: string }) => item.name.normalize('NFD').toLowerCase();
  const age = (item: { createdAt: number }) => item.createdAt;

  const profile = sorted('profile', () => 0).at(-1);
  const baseCurrency = profile?.baseCurrency ?? 'USD';
  const rates = sorted('rate', (rate) => rate.month);
  const rateSteps = new Map<string, RateStep[]>();
  for (const { base, currency, month, rate } of rates) {
    if (base !== baseCurrency) continue;
    const steps = rateSteps.get(currency) ?? [];
    if (steps.at(-1)?.month === month) steps.pop();
    steps.push({ month, rate: toMoney(rate) });
    rateSteps.set(currency, steps);
  }
  return {
    profile,
    baseCurrency,
    wallets: byId(sorted('wallet', age)),
    formerWallets: new Map(sorted('formerWallet', () => 0).map((former) => [former.walletId, former])),
    categories: byId(sorted('category', name)),
    people: byId(sorted('person', name)),
    debts: byId(sorted('debt', age)),
    photos: byId(sorted('photo', age)),
    rates,
    rateSteps,
  };
}

/** One unit of the currency in the base currency. Months before the first rate use the first; null means no rate. */
export function rateIn(catalog: Catalog, currency: string, month: Month): Money | null {
  if (currency === catalog.baseCurrency) return ONE;
  const steps = catalog.rateSteps.get(currency) ?? [];
  return (steps.findLast((step) => step.month <= month) ?? steps[0])?.rate ?? null;
}
