import { useQuery } from '@tanstack/react-query';

import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';

/** The parsers are large and seldom wanted, so a browser fetches them only now. */
const SCREENS = { queryKey: ['exchange-screens'], queryFn: () => import('./screens') };

function Deferred({ title }: { title: 'Import' | 'Export' }) {
  const query = useQuery(SCREENS);
  const Fetched = query.data?.[`${title}Screen`];
  if (Fetched) return <Fetched />;
  return (
    <Screen title={title} leading="back">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export const ImportRoute = () => <Deferred title="Import" />;

export const ExportRoute = () => <Deferred title="Export" />;
