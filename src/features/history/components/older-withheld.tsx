import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/cards/card';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/text/text';
import { correctableEntries } from '@/database/postings';
import { useLedgerQuery } from '@/hooks/use-vault';

import { withheldPhotos } from '../history.repository';
import { OlderPhotosSheet } from './older-photos-sheet';
import { PostingRow } from './posting-row';

/** Ends a list that the free window has cut short, and leads to what stays within reach beyond it. */
export function OlderWithheld({ what }: { what: string }) {
  const [open, setOpen] = useState<'entries' | 'photos' | null>(null);
  const close = () => setOpen(null);
  const { data: entries = [] } = useLedgerQuery(['correctable'], correctableEntries);
  const { data: photos = [] } = useLedgerQuery(['withheld-photos'], withheldPhotos);
  return (
    <View>
      <Notice
        icon="history"
        message={`${what} older than 30 days are kept, and Premium shows them.`}
        action={{ label: 'See Premium', onPress: () => router.navigate('/premium') }}
      />
      <View style={styles.ways}>
        {entries.length > 0 && (
          <Button variant="quiet" icon="edit" label="Correct an entry" onPress={() => setOpen('entries')} />
        )}
        {photos.length > 0 && (
          <Button variant="quiet" icon="photo" label="Older photos" onPress={() => setOpen('photos')} />
        )}
      </View>
      {open === 'entries' && entries.length > 0 && (
        <Sheet title="Correct an entry" onClose={close}>
          <Text tone="soft">The last ten older transactions that you saved stay here for a week.</Text>
          <RowCard>
            {entries.map((posting) => (
              <PostingRow key={posting.transaction.id} posting={posting} amongWallets dated />
            ))}
          </RowCard>
        </Sheet>
      )}
      {open === 'photos' && <OlderPhotosSheet photos={photos} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
