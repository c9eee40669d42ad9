import { useQuery } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/overlays/sheet';
import { eraseFromServer, syncedAddress } from '@/features/sync/erase.service';
import { useAction } from '@/hooks/use-action';
import { useGate } from '@/hooks/use-gate';
import { useVault } from '@/hooks/use-vault';

import { forgetRecipeAfter } from '../recipe';

const MESSAGE = 'Its code stops working and everything in it is overwritten. This vault stays as it is.';

/** Asks before the decoy is removed. One that was synced can be erased on its server first, while its key is still here. */
export function RemoveDecoyDialog({
  onRemove,
  onCancel,
}: {
  onRemove: () => Promise<void>;
  onCancel: () => void;
}) {
  const [gate, vault] = [useGate(), useVault()];
  const { data: address, isPending } = useQuery({
    queryKey: ['decoy-server'],
    queryFn: () => gate.withOtherVault(vault, async (decoy) => syncedAddress(decoy)),
    gcTime: 0,
  });
  const { run, busy, failure } = useAction(async (onServer: boolean) => {
    if (onServer) await gate.withOtherVault(vault, (decoy) => eraseFromServer(decoy, vault.signal));
    await forgetRecipeAfter(vault, onRemove);
  });
  if (isPending) return null;

  const action = (label: string, onServer: boolean) =>
    ({ label, variant: 'danger', busy, onPress: () => void run(onServer) }) as const;
  return (
    <ConfirmDialog
      title="Remove the decoy?"
      message={address ? `${MESSAGE} It was synced with ${address}.` : MESSAGE}
      actions={
        address
          ? [action('Remove from this device only', false), action('Remove, and erase on the server', true)]
          : [action('Remove', false)]
      }
      failure={failure}
      onCancel={onCancel}
    />
  );
}
