import { type ReactElement, useState } from 'react';

import { Button } from '../controls/button';
import { RowCard } from './card';

const MORE_ROWS = 50;

/** A card of the first few rows, which shows more when asked. */
export function GrowingCard({ first = 8, children }: { first?: number; children: ReactElement[] }) {
  const [limit, setLimit] = useState(first);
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
