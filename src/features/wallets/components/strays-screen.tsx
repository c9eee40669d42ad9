import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { PostingList } from '@/features/transactions/components/posting-list';

import { DELETED_WALLET } from '../wallet-looks';
import { STRAYS } from '../wallets.repository';

export const StraysScreen = () => (
  <Screen title={DELETED_WALLET} leading="back" eye lock scroll={false}>
    <PostingList
      filter={STRAYS}
      header={
        <Notice message="These were entered on one device while their wallet was deleted on another. They count in no total. Open each one to move it to a wallet, or delete it." />
      }
    />
  </Screen>
);
