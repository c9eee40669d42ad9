import { StyleSheet, View } from 'react-native';

import { RowCard, Section } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { Amount, NoteText } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { PhotoView } from '@/features/photos/components/photo-view';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useFigures } from '@/hooks/use-figures';
import { useCramped } from '@/hooks/use-room';
import { type Money, ZERO } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

import type { CopyPlan, CopySource } from '../../copy/copy-plan';
import { RowDetail } from '../row-detail';

const Balance = ({ label, value, currency }: { label: string; value: Money; currency: string }) => (
  <View style={styles.balance}>
    <Text variant="label" tone="soft">
      {label}
    </Text>
    <Amount value={value} currency={currency} />
  </View>
);

type Props = { source: CopySource; plan: CopyPlan; onChangeWallets: () => void };

/** Each copied wallet, with its balance in the decoy beside the real one. */
export function CopyBalances({ source, plan, onChangeWallets }: Props) {
  const { hidden } = useFigures();
  const stacked = useCramped();
  const { wallets } = plan.selection;
  const inDecoy = (id: string) => plan.balances.get(source.ids.of(id)) ?? ZERO;
  const real = (id: string) => source.balances.get(id) ?? ZERO;
  const overdrawn = wallets.find(({ id }) => inDecoy(id) < ZERO && real(id) >= ZERO);

  function row({ id, name, type, currency, unitNote, locationPhotoId: photoId }: Wallet) {
    return (
      <ListRow
        key={id}
        icon={WALLET_DISPLAY[type].icon}
        title={name}
        subtitle={
          WALLET_DISPLAY[type].label + (plan.catalog.rateSteps.has(currency) ? ' · With its rates' : '')
        }
      >
        <RowDetail>
          {unitNote ? <NoteText variant="caption">{unitNote}</NoteText> : null}
          <View style={[styles.balances, !stacked && styles.beside]}>
            <Balance label="In the decoy" value={inDecoy(id)} currency={currency} />
            <Balance label="Real" value={real(id)} currency={currency} />
          </View>
        </RowDetail>
        {photoId ? <PhotoView source={{ id: photoId }} label="Location photo" /> : null}
      </ListRow>
    );
  }

  return (
    <Section
      title="Wallets"
      action={<Button variant="quiet" label="Choose wallets" onPress={onChangeWallets} />}
    >
      {wallets.length > 0 && <RowCard>{wallets.map(row)}</RowCard>}
      {overdrawn && !hidden && (
        <Notice
          kind="warning"
          message={`“${overdrawn.name}” would be below zero, which invites questions. Below, copy more of the money that came into it.`}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  balances: { gap: space.sm, marginTop: space.xs },
  beside: { flexDirection: 'row' },
  balance: { flexGrow: 1, flexShrink: 1, width: '100%', alignItems: 'flex-start' },
});
