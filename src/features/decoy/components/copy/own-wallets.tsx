import { RowCard, Section } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { Amount } from '@/components/text/amount';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { ZERO } from '@/ledger/money';
import { nameKey } from '@/ledger/text-match';

import type { CopyPlan, CopySource } from '../../copy/copy-plan';
import { ReplaceSwitch } from '../preview-screen';

type Props = { source: CopySource; plan: CopyPlan; replace: boolean; onReplace: (replace: boolean) => void };

/** The wallets that were invented or typed in the decoy, which stay unless the owner has them replaced. */
export function OwnWallets({ source, plan, replace, onReplace }: Props) {
  const wallets = [...plan.catalog.wallets.values()].filter(({ id }) => !source.ids.isCopy(id));
  const twin = wallets.find((own) =>
    plan.selection.wallets.some(({ name }) => nameKey(name) === nameKey(own.name)),
  );
  if (wallets.length === 0 && !replace) return null;
  return (
    <Section title="Only in the decoy">
      {wallets.length > 0 && (
        <RowCard>
          {wallets.map(({ id, name, type, currency }) => (
            <ListRow
              key={id}
              icon={WALLET_DISPLAY[type].icon}
              title={name}
              trailing={<Amount value={plan.balances.get(id) ?? ZERO} currency={currency} />}
            />
          ))}
        </RowCard>
      )}
      {twin && <Notice kind="warning" message={`The decoy would have two wallets named “${twin.name}”.`} />}
      <ReplaceSwitch value={replace} onValueChange={onReplace} />
    </Section>
  );
}
