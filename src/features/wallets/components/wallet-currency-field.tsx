import type { Control } from 'react-hook-form';

import { currencyOptions, currencyText, PickerField } from '@/components/forms/picker-field';
import { useCatalog } from '@/hooks/use-vault';
import { asTicker, codeText, isIsoCurrency } from '@/ledger/currency';
import { currencySchema, type WalletType } from '@/ledger/records';

import type { WalletInput } from '../wallets.service';

const TICKERS: Partial<Record<WalletType, { usual: string[]; hint: string }>> = {
  crypto: { usual: ['BTC', 'ETH', 'USDT', 'USDC', 'SOL', 'XMR'], hint: 'Choose a coin, or type any ticker.' },
  gold: { usual: ['GOLD-G', 'GOLD-OZ'], hint: 'The unit is part of the ticker: GOLD-G counts grams.' },
};

export const usualCurrency = (type: WalletType, base: string): string => TICKERS[type]?.usual[0] ?? base;

type Props = { control: Control<WalletInput>; type: WalletType; fixed?: boolean };

/** An ISO currency; or for crypto and gold any ticker, unless only their worth in the base currency is kept. */
export function WalletCurrencyField({ control, type, fixed }: Props) {
  const { baseCurrency, wallets } = useCatalog();
  const tickers = TICKERS[type];
  const held = [...wallets.values()]
    .map(({ currency }) => currency)
    .filter((currency) => isIsoCurrency(currency) === !tickers);
  const describe = (currency: string) =>
    isIsoCurrency(currency) ? currencyText(currency) : codeText(currency);
  return (
    <PickerField
      control={control}
      name="currency"
      label="Currency"
      hint={fixed ? 'Fixed, because this wallet has transactions.' : tickers?.hint}
      options={
        tickers
          ? [...new Set([...tickers.usual, ...held, baseCurrency])].map((value) => ({
              value,
              title: describe(value),
            }))
          : currencyOptions([baseCurrency, ...held])
      }
      onAdd={tickers && ((ticker) => asTicker(currencySchema.parse(ticker)))}
      describe={describe}
      disabled={fixed}
    />
  );
}
