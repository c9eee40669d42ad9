import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';

import { NeedsPremium } from '@/ledger/refusal';

import { goBack } from './go-back';
import { asRefusal, useAction } from './use-action';

type Options<Values> = {
  defaults: Values;
  /** Calls the service. A `Refusal` or zod error that names a field is shown beside it. */
  save: (values: Values) => unknown;
  /** What follows a save. Going back, unless given. */
  onSaved?: () => void;
};

/**
 * A react-hook-form form for the kit's fields, which take its `control`. Hand it to `<FormScreen>` or
 * `<FormSheet>`, and follow values with `useWatch({ control })`. The rules live in the service.
 */
export function useEntryForm<Values extends FieldValues>({
  defaults,
  save,
  onSaved = goBack,
}: Options<Values>) {
  const { control, setValue, getValues, setError, reset, handleSubmit } = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
  });
  const finished = useRef(false);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  /** Leaves without the question about unsaved changes, as after a deletion. */
  function leave(how: () => void = goBack) {
    finished.current = true;
    // A slow save may end after a lock, or after the owner has left.
    if (mounted.current) how();
  }

  async function saveValid(values: Values) {
    try {
      await save(values);
    } catch (error) {
      const { field, message } = asRefusal(error);
      if (error instanceof NeedsPremium || !field || !(field in values)) throw error;
      setError(field as Path<Values>, { message }, { shouldFocus: true });
      return;
    }
    leave(onSaved);
  }

  const { run, busy, failure } = useAction(() => handleSubmit(saveValid)());

  return {
    control,
    setValue,
    getValues,
    leave,
    /** Readies the form for another entry. */
    reset(values: Values) {
      finished.current = false;
      reset(values);
    },
    // A form that has saved stays on screen while it slides away, and must not save again.
    submit: () => void (finished.current || run()),
    hasFinished: () => finished.current,
    saving: busy,
    failure,
  };
}

export type EntryForm<Values extends FieldValues> = ReturnType<typeof useEntryForm<Values>>;
