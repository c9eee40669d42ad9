import { Redirect } from 'expo-router';

import { useDetail } from '../use-details';
import { ByWalletPage } from './by-wallet-page';
import { FigurePage } from './figure-page';
import { OwedPage } from './owed-page';

/** Whatever a figure of a report opens. */
export function DetailScreen({ id }: { id: string }) {
  const detail = useDetail(id);
  if (!detail) return <Redirect href="/reports" />;
  switch (detail.kind) {
    case 'rates':
    case 'opened':
      return <ByWalletPage {...detail} />;
    case 'owed':
      return <OwedPage detail={detail} />;
    default:
      return <FigurePage detail={detail} />;
  }
}
