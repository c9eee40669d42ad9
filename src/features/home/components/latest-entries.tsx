import { router } from 'expo-router';

import { RowCard, Section } from '@/components/cards/card';
import { Button } from '@/components/controls/button';
import type { Posting } from '@/database/posting-rows';
import { PostingRow } from '@/features/history/components/posting-row';

export function LatestEntries({ postings }: { postings: Posting[] }) {
  if (postings.length === 0) return null;
  return (
    <Section
      title="Latest"
      action={<Button variant="quiet" label="See all" onPress={() => router.navigate('/search')} />}
    >
      <RowCard>
        {postings.map((posting) => (
          <PostingRow key={posting.transaction.id} posting={posting} amongWallets dated />
        ))}
      </RowCard>
    </Section>
  );
}
