import { Notice } from '@/components/feedback/notice';
import { Screen } from '@/components/layout/screen';
import { PostingList } from '@/features/history/components/posting-list';
import { DELETED_WALLET } from '@/ledger/wallet-rules';

import { ORPHANS } from '../wallets.repository';

export const OrphansScreen = () => (
  <Screen title={DELETED_WALLET} leading="back" scroll={false}>
    <PostingList
      filter={ORPHANS}
      header={
        <Notice message="These were entered on one device while their wallet was deleted, or given another currency, on another. They count in no total. Open each one to move it to a wallet, or delete it." />
      }
    />
  </Screen>
);
