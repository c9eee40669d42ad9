import { NotHere } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';

export function WalletGone() {
  return (
    <Screen title="Wallet" leading="back">
      <NotHere icon="wallet" what="wallet" />
    </Screen>
  );
}
