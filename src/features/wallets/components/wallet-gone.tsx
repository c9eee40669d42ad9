import { Screen } from '@/components/screen';
import { NotHere } from '@/components/states';

export function WalletGone() {
  return (
    <Screen title="Wallet" leading="back" lock>
      <NotHere icon="wallet" what="wallet" />
    </Screen>
  );
}
