import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/constants/theme';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useCramped } from '@/hooks/use-room';

import { Button } from '../controls/button';
import { Notice } from '../feedback/notice';
import { Screen, type ScreenProps } from '../layout/screen';
import { ConfirmDialog, Sheet, type SheetProps } from '../overlays/sheet';

type SaveProps<Values extends FieldValues> = {
  form: EntryForm<Values>;
  saveLabel?: string;
  tone?: Tone;
  /** A second way to save, beside the first, or under the fields where there is no room. */
  besideSave?: ReactNode;
};

/** The Save pill, under whatever stopped the last save. */
function SaveBar<Values extends FieldValues>({
  form,
  saveLabel = 'Save',
  tone,
  besideSave,
}: SaveProps<Values>) {
  const { question } = form;
  return (
    <>
      {form.failure ? <Notice kind="error" message={form.failure} /> : null}
      <View style={styles.buttons}>
        {besideSave ? <View style={styles.beside}>{besideSave}</View> : null}
        <Button
          pill
          icon="check"
          tone={tone}
          label={saveLabel}
          busy={form.saving}
          onPress={form.submit}
          style={styles.save}
        />
      </View>
      {question && (
        <ConfirmDialog
          title={question.title}
          message={question.message}
          actions={[{ label: question.confirmLabel, onPress: () => form.answer(true) }]}
          cancelLabel={question.cancelLabel}
          onCancel={() => form.answer(false)}
        />
      )}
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

/** Asks before a route with unsaved changes is left. A lock unmounts the routes instead, so it is never asked. */
export function LeaveGuard({ when, unless }: { when: boolean; unless?: () => boolean }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ resume: () => void } | null>(null);
  usePreventRemove(when, ({ data }) => {
    const resume = () => navigation.dispatch(data.action);
    if (unless?.()) resume();
    else setHeld({ resume });
  });
  return held && <DiscardDialog onDiscard={held.resume} onKeep={() => setHeld(null)} />;
}

/** A screen for a `useEntryForm`, with close and a pinned Save. */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  tone,
  besideSave,
  children,
  ...screen
}: SaveProps<Values> & ScreenProps) {
  const { isDirty } = useFormState({ control: form.control });
  const cramped = useCramped();
  return (
    <Screen
      leading="close"
      {...screen}
      footer={<SaveBar form={form} saveLabel={saveLabel} tone={tone} besideSave={!cramped && besideSave} />}
    >
      {children}
      {cramped && besideSave}
      <LeaveGuard when={isDirty} unless={form.hasFinished} />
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  beside: { maxWidth: '58%' },
  save: { flex: 1 },
});
