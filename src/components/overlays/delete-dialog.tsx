import { useState } from 'react';

import { useAction } from '@/hooks/use-action';

import { Button, type ButtonProps } from '../controls/button';
import { ConfirmDialog } from './sheet';

type DeleteDialogProps = {
  title: string;
  message: string;
  confirmLabel?: string;
  /** The dialog stays open, to say why, if this fails. */
  onDelete: () => Promise<unknown>;
  onCancel: () => void;
};

/** Asks before something is deleted. Mount it while it is wanted. */
export function DeleteDialog({ confirmLabel = 'Delete', onDelete, ...dialog }: DeleteDialogProps) {
  const { run, busy, failure } = useAction(onDelete);
  return (
    <ConfirmDialog
      {...dialog}
      actions={[{ label: confirmLabel, variant: 'danger', busy, onPress: run }]}
      failure={failure}
    />
  );
}

type DeleteButtonProps = Omit<DeleteDialogProps, 'onCancel'> & Pick<ButtonProps, 'label' | 'style'>;

/** A button that asks first. */
export function DeleteButton({ label, style, ...dialog }: DeleteButtonProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" icon="delete" label={label} style={style} onPress={() => setAsking(true)} />
      {asking && <DeleteDialog {...dialog} onCancel={() => setAsking(false)} />}
    </>
  );
}
