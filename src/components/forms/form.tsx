import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { Tone } from '@/constants/theme';
import type { EntryForm } from '@/hooks/use-entry-form';

import { Button } from '../controls/button';
import { Notice } from '../feedback/notice';
import { Screen, type ScreenProps } from '../layout/screen';
import { ConfirmDialog, Sheet, type SheetProps } from '../overlays/sheet';

type SaveProps<Values extends FieldValues> = { form: EntryForm<Values>; saveLabel?: string; tone?: Tone };

/** The Save pill, under whatever stopped the last save. */
function SaveBar<Values extends FieldValues>({ form, saveLabel = 'Save', tone }: SaveProps<Values>) {
  return (
    <>
      {form.failure ? <Notice kind="error" message={form.failure} /> : null}
      <Button pill icon="check" tone={tone} label={saveLabel} busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      actions={[{ label: 'Discard', variant: 'danger', onPress: onDiscard }]}
      cancelLabel="Keep editing"
      onCancel={onKeep}
    />
  );
}

/**
 * A screen for a `useEntryForm`, with close, the eye, the lock and a pinned Save. It asks before changes are
 * discarded. A lock unmounts the routes rather than navigating, so it is never asked.
 */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  tone,
  children,
  ...screen
}: SaveProps<Values> & ScreenProps) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [held, setHeld] = useState<{ resume: () => void } | null>(null);
  usePreventRemove(isDirty, ({ data }) => {
    const resume = () => navigation.dispatch(data.action);
    if (form.hasFinished()) resume();
    else setHeld({ resume });
  });
  return (
    <Screen
      leading="close"
      eye
      lock
      {...screen}
      footer={<SaveBar form={form} saveLabel={saveLabel} tone={tone} />}
    >
      {children}
      {held && <DiscardDialog onDiscard={held.resume} onKeep={() => setHeld(null)} />}
    </Screen>
  );
}

/** The same in a bottom sheet. Mount it while it is wanted, and close it in the form's `onSaved`. */
export function FormSheet<Values extends FieldValues>({
  form,
  saveLabel,
  tone,
  onClose,
  ...sheet
}: SaveProps<Values> & Omit<SheetProps, 'footer'>) {
  const { isDirty } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Sheet
        {...sheet}
        onClose={isDirty ? () => setAsking(true) : onClose}
        footer={<SaveBar form={form} saveLabel={saveLabel} tone={tone} />}
      />
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
