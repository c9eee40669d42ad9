import { use, useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';

import { last30Days, type Day } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';
import { NeedsPremium } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

import { goBack } from './go-back';
import { asRefusal, useAction } from './use-action';
import { VaultContext } from './use-vault';

/** What the owner must agree to before a save. */
export type Question = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

type Options<Values> = {
  defaults: Values;
  /**
   * Calls the service. A `Refusal` or zod error that names a field is shown beside it. An edit saves only
   * `changed`, so that it does not undo what sync brought while the form was open.
   */
  save: (values: Values, changed: Partial<Values>) => unknown;
  /** What follows a save. Going back, unless given. */
  onSaved?: () => void;
  ask?: (values: Values) => Question | null;
  /** The entry's new place in lists, if it moves. One before the free window is asked about. */
  listedDay?: (changed: Partial<Values>, values: Values) => Day | null | undefined;
};

function aboutOldDay(vault: OpenVault | null, day: Day | null | undefined): Question | null {
  if (!day || !vault || vault.isPremium() || day >= last30Days(vault.today()).from) return null;
  return {
    title: `Save under ${dayText(day)}?`,
    message:
      'It will count in balances, but without Premium, lists and reports show only the last 30 days. For a week, “Correct an entry” at the end of a list leads to it.',
    confirmLabel: 'Save with this date',
    cancelLabel: 'Change the date',
  };
}

/**
 * A react-hook-form form for the kit's fields, which take its `control`. Hand it to `<FormScreen>` or
 * `<FormSheet>`, and follow values with `useWatch({ control })`. The rules live in the service.
 */
export function useEntryForm<Values extends FieldValues>({
  defaults,
  save,
  onSaved = goBack,
  ask,
  listedDay,
}: Options<Values>) {
  const vault = use(VaultContext);
  const { control, setValue, getValues, setError, reset, subscribe, handleSubmit } = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
  });
  const [question, setQuestion] = useState<(Question & { next: () => void }) | null>(null);
  const edits = useRef({ from: defaults, names: new Set<string>() });
  const finished = useRef(false);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    const stop = subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (!name || values[name] === edits.current.from[name]) return;
        // Beside new typing, the last write's Undo would seem to be about that.
        if (edits.current.names.size === 0) vault?.forgetUndo();
        edits.current.names.add(name);
      },
    });
    return () => {
      mounted.current = false;
      stop();
    };
  }, [subscribe, vault]);

  /** Leaves without the question about unsaved changes, as after a deletion. */
  function leave(how: () => void = goBack) {
    finished.current = true;
    // A slow save may end after a lock, or after the owner has left.
    if (mounted.current) how();
  }

  async function saveValid(values: Values, next: () => void, agreed: boolean) {
    const changed = Object.fromEntries(
      [...edits.current.names].map((name) => [name, values[name]]),
    ) as Partial<Values>;
    const doubt = !agreed && (ask?.(values) ?? aboutOldDay(vault, listedDay?.(changed, values)));
    if (doubt) return setQuestion({ ...doubt, next });
    try {
      await save(values, changed);
    } catch (error) {
      const { field, message } = asRefusal(error);
      if (error instanceof NeedsPremium || !field || !(field in values)) throw error;
      setError(field as Path<Values>, { message }, { shouldFocus: true });
      return;
    }
    leave(next);
  }

  const { run, busy, failure } = useAction((next: () => void, agreed: boolean) =>
    handleSubmit((values) => saveValid(values, next, agreed))(),
  );
  // A form that has saved stays on screen while it slides away, and must not save again.
  const submitThen = (next: () => void) => void (finished.current || run(next, false));

  return {
    control,
    setValue,
    getValues,
    leave,
    /** Readies the form for another entry. */
    reset(values: Values) {
      finished.current = false;
      edits.current = { from: values, names: new Set() };
      reset(values);
    },
    submit: () => submitThen(onSaved),
    submitThen,
    question,
    answer(agreed: boolean) {
      setQuestion(null);
      if (agreed && question) void run(question.next, true);
    },
    hasFinished: () => finished.current,
    saving: busy,
    failure,
  };
}

export type EntryForm<Values extends FieldValues> = ReturnType<typeof useEntryForm<Values>>;
