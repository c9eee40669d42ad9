import type { ReactNode } from 'react';

import { Section } from '@/components/cards/card';
import { Loaded } from '@/components/feedback/states';
import { BelowFold } from '@/components/layout/below-fold';
import { useLedgerQuery } from '@/hooks/use-vault';

import { readPeople, readRanking, readWallets, type Scope } from '../views.repository';
import { Breakdown, type SideChoice } from './breakdown';
import { LoansSection } from './loans-section';
import { WalletShares } from './wallet-shares';

type ViewProps = { scope: Scope; unrated: ReactNode } & SideChoice;

const STEADY = { keepPrevious: true };

export function CategoryView({ scope, unrated, ...choice }: ViewProps) {
  const query = useLedgerQuery(
    ['report', 'category', scope],
    (reader) => readRanking(reader, scope, 'category'),
    STEADY,
  );
  return (
    <Loaded query={query}>
      {(ranking) => (
        <>
          <Breakdown ranking={ranking} filters={scope.filters} {...choice} />
          {unrated}
        </>
      )}
    </Loaded>
  );
}

export function PersonView({ scope, unrated, ...choice }: ViewProps) {
  const query = useLedgerQuery(['report', 'person', scope], (reader) => readPeople(reader, scope), STEADY);
  return (
    <Loaded query={query}>
      {(people) => (
        <>
          <Breakdown ranking={people} filters={scope.filters} {...choice} />
          <BelowFold>
            <LoansSection loans={people.loans} holdings={people.holdings} />
            {unrated}
          </BelowFold>
        </>
      )}
    </Loaded>
  );
}

export function WalletView({ scope, unrated, ...choice }: ViewProps) {
  const query = useLedgerQuery(['report', 'wallet', scope], (reader) => readWallets(reader, scope), STEADY);
  return (
    <Loaded query={query}>
      {(wallets) => (
        <>
          <WalletShares {...wallets} />
          <BelowFold>
            <Section title="Paid from and into">
              <Breakdown ranking={wallets} filters={scope.filters} {...choice} />
            </Section>
            {unrated}
          </BelowFold>
        </>
      )}
    </Loaded>
  );
}
