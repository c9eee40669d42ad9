import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/forms/field';
import { Sheet } from '@/components/overlays/sheet';
import { space } from '@/constants/theme';
import { PhotoView } from '@/features/photos/components/photo-view';
import { dayText } from '@/ledger/day-text';

import type { DatedPhoto } from '../history.repository';

export const OlderPhotosSheet = ({ photos, onClose }: { photos: DatedPhoto[]; onClose: () => void }) => (
  <Sheet title="Older photos" tall onClose={onClose}>
    <FlashList
      data={photos}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, date } }) => (
        <View style={styles.photo}>
          <Field label={dayText(date)}>
            <PhotoView source={{ id }} label="Receipt photo" />
          </Field>
        </View>
      )}
    />
  </Sheet>
);

const styles = StyleSheet.create({ photo: { paddingHorizontal: space.md, paddingBottom: space.md } });
