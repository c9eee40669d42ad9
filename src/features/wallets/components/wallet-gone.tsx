import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { goBack } from '@/hooks/go-back';

export function WalletGone() {
  return (
    <Screen title="Wallet" leading="back" lock>
      <EmptyState
        icon="wallet"
        title="This wallet is not here"
        message="It may have been deleted."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
