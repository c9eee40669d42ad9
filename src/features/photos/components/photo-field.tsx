import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Field } from '@/components/forms/field';
import type { Bound } from '@/components/forms/text-field';
import { space } from '@/constants/theme';

import { keepableCopy } from '../capture.service';
import type { PhotoChange } from '../photos.service';
import { CameraOverlay } from './camera-overlay';
import { PhotoView, type PhotoSource } from './photo-view';

type Props<Values extends FieldValues> = Bound<Values> & {
  /** The photo that the record has now. */
  heldId: string | null;
  /** The button shown while there is no photo. Without it, an empty field shows nothing. */
  addLabel?: string;
  canRetake?: boolean;
};

function sourceOf(change: PhotoChange, heldId: string | null): PhotoSource | null {
  if (change === 'keep') return heldId ? { id: heldId } : null;
  return change === 'remove' ? null : { picture: change };
}

/** A photo in a form, whose value is a `PhotoChange`. Nothing is stored or erased before the form is saved. */
export function PhotoField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, heldId, addLabel, canRetake = true } = props;
  const { value, onChange } = useController({ control, name }).field;
  const [taking, setTaking] = useState(false);
  const take = () => setTaking(true);
  const source = sourceOf(value, heldId);
  if (!source && !addLabel) return null;

  return (
    <Field label={label} hint={hint}>
      {source && <PhotoView source={source} label={label} />}
      {source && (
        <View style={styles.actions}>
          {canRetake && <Button variant="quiet" icon="camera" label="Retake photo" onPress={take} />}
          <Button
            variant="quiet"
            tone="danger"
            icon="delete"
            label="Remove photo"
            onPress={() => onChange(heldId ? 'remove' : 'keep')}
          />
        </View>
      )}
      {!source && addLabel && <Button variant="secondary" icon="camera" label={addLabel} onPress={take} />}
      {taking && (
        <CameraOverlay
          title={label}
          advice="The photo is encrypted inside this app. It never reaches your gallery."
          develop={keepableCopy}
          onTaken={onChange}
          onClose={() => setTaking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: -space.xs },
});
