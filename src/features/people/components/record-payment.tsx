import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Field } from '@/components/forms/field';
import { FormSheet } from '@/components/forms/form';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { Amount, FigureText } from '@/components/text/amount';
import type { DebtBalance } from '@/database/debts';
import { inCurrency } from '@/features/reports/debt-wording';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useToday, useVault } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';
import { type Money, toMoney, ZERO } from '@/ledger/money';
import type { Person } from '@/ledger/records';
import { DELETED_WALLET } from '@/ledger/wallet-rules';

import { debtTitle, SIDES, timingOf } from '../debt-display';
import { savePayment } from '../debts.service';
import { payableDebts, splitPayment, totalRemaining } from '../payment-split';
import { newRepayment, RepaymentFields, type RepaymentValues } from './repayment-fields';

const paymentTitle = ({ name }: Person, { debt }: DebtBalance) =>
  `Payment ${debt.direction === 'lent' ? 'from' : 'to'} ${name}`;

function ShareRow({ balance, share }: { balance: DebtBalance; share: Money }) {
  const figures = useFigures();
  const today = useToday();
  const { note } = balance.debt;
  const money = inCurrency(balance.currency);
  return (
    <ListRow
      title={note ? figures.note(note) : debtTitle(balance, today)}
      subtitle={timingOf(balance, today) ?? 'No due date'}
      trailing={
        <>
          <Amount value={share} {...money} />
          <FigureText variant="caption" tone="soft">
            {`${figures.amount(balance.remaining - share, money.currency, money)} left`}
          </FigureText>
        </>
      }
    />
  );
}

type PaymentProps = { person: Person; balances: readonly DebtBalance[] };

/** One payment over the person's debts that have the direction and currency of `like`. */
function PaymentSheet({
  person,
  balances,
  like,
  onClose,
}: PaymentProps & { like: DebtBalance; onClose: () => void }) {
  const vault = useVault();
  const target = { personId: person.id, direction: like.debt.direction, currency: like.currency };
  const form = useEntryForm<RepaymentValues>({
    defaults: newRepayment(useCatalog(), like, vault.today()),
    listedDay: (changed) => changed.date,
    save: (values) =>
      savePayment(vault, target, values.extent === 'full' ? { ...values, amount: null } : values),
    onSaved: onClose,
  });
  const [extent, amount, date] = useWatch({ control: form.control, name: ['extent', 'amount', 'date'] });
  const debts = payableDebts(balances, target, date || vault.today());
  const most = totalRemaining(debts);
  const shares = splitPayment(debts, extent === 'full' ? most : amount ? toMoney(amount) : ZERO);

  return (
    <FormSheet
      form={form}
      title={paymentTitle(person, like)}
      tone={SIDES[target.direction].tone}
      onClose={onClose}
    >
      <RepaymentFields form={form} balance={like} most={most} onClose={onClose}>
        {shares.length > 0 && (
          <Field label="Goes to, earliest due first">
            <View role="group" aria-label="Split">
              <GrowingCard>
                {shares.map((part) => (
                  <ShareRow key={part.balance.debt.id} {...part} />
                ))}
              </GrowingCard>
            </View>
          </Field>
        )}
      </RepaymentFields>
    </FormSheet>
  );
}

/** With debts in both directions or in several currencies, it first asks which are being paid. */
export function RecordPayment({ person, balances }: PaymentProps) {
  const [choosing, setChoosing] = useState(false);
  const [like, setLike] = useState<DebtBalance>();
  const kinds = new Map(
    balances.map((balance) => [`${balance.debt.direction} ${balance.currency}`, balance]),
  );
  return (
    <>
      <Button
        pill
        icon="add"
        label="Record payment"
        onPress={() => (kinds.size > 1 ? setChoosing(true) : setLike(balances[0]))}
      />
      {choosing && (
        <PickerSheet
          title="Record payment"
          options={[...kinds].map(([value, balance]) => ({
            value,
            title: paymentTitle(person, balance),
            subtitle: balance.currency ? `For debts in ${codeText(balance.currency)}` : DELETED_WALLET,
            icon: SIDES[balance.debt.direction].tone,
          }))}
          onPick={(value) => setLike(kinds.get(value))}
          onClose={() => setChoosing(false)}
        />
      )}
      {like && (
        <PaymentSheet person={person} balances={balances} like={like} onClose={() => setLike(undefined)} />
      )}
    </>
  );
}
