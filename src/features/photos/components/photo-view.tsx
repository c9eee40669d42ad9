import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Veil } from '@/components/text/masked';
import { Text } from '@/components/text/text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useCatalog, useVault } from '@/hooks/use-vault';

import { pictureOf, type Picture } from '../photos.service';
import { FullOverlay } from './full-overlay';

/** A photo in the vault, or one just taken. */
export type PhotoSource = { id: string } | { picture: Picture };

type Look = { label: string; fit: 'cover' | 'contain' };

function Missing({ reason }: { reason: string }) {
  return (
    <View style={styles.missing}>
      <Icon name="photo" tone="faint" size={24} />
      <Text variant="label" tone="faint" centered>
        {reason}
      </Text>
    </View>
  );
}

function Shown({ picture, label, fit }: Look & { picture: Picture }) {
  const [broken, setBroken] = useState<Picture | null>(null);
  if (broken === picture) return <Missing reason="This photo cannot be shown" />;
  return (
    // Any other cache policy would keep the picture, in the clear, past a lock.
    <Image
      source={{ uri: picture }}
      cachePolicy="none"
      contentFit={fit}
      accessible
      accessibilityLabel={label}
      onError={() => setBroken(picture)}
      style={styles.fill}
    />
  );
}

function Stored({ id, ...look }: Look & { id: string }) {
  const vault = useVault();
  const { data, isError } = useQuery({
    // Sync may bring a photo after the record that points at it, or bring a damaged one again.
    queryKey: ['photo', id, useCatalog().photos.get(id)?.cipherFile],
    queryFn: () => vault.readPhoto(id).then((jpeg) => jpeg && pictureOf(jpeg)),
    gcTime: 0,
  });
  if (isError) return <Missing reason="This photo is damaged" />;
  if (data === null) return <Missing reason="This photo is not on this device yet" />;
  return data ? <Shown picture={data} {...look} /> : null;
}

function Framed({ source, ...look }: Look & { source: PhotoSource }) {
  const { raised } = usePalette();
  return (
    <Veil what="Photo" style={[styles.frame, { backgroundColor: raised }]}>
      {'id' in source ? <Stored id={source.id} {...look} /> : <Shown picture={source.picture} {...look} />}
    </Veil>
  );
}

/** A preview that opens the whole photo. While numbers are hidden, neither is even decrypted. */
export function PhotoView({ source, label }: { source: PhotoSource; label: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable label={`View ${label.toLowerCase()}`} onPress={() => setOpen(true)} style={styles.preview}>
        <Framed source={source} label={label} fit="cover" />
      </Touchable>
      {open && (
        <FullOverlay title={label} onLeave={() => setOpen(false)}>
          <Framed source={source} label={label} fit="contain" />
        </FullOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { height: 160 },
  frame: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.md },
});
