import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { RowCard } from '@/components/card';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;

/** A card of the first few rows, which shows more when asked. */
export function GrowingCard({ children }: { children: ReactElement[] }) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const more = Math.min(MORE_ROWS, children.length - limit);
  return (
    <RowCard>
      {children.slice(0, limit)}
      {more > 0 && (
        <Button variant="quiet" label={`Show ${more} more`} onPress={() => setLimit(limit + more)} />
      )}
    </RowCard>
  );
}
