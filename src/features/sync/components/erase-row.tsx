import { useState } from 'react';

import { SettingsRow } from '@/components/cards/list-row';
import { DeleteDialog } from '@/components/overlays/delete-dialog';
import { useVault } from '@/hooks/use-vault';

import { eraseFromServer } from '../erase.service';
import { readServerAddress } from '../server-address';

/** `address` is as the owner typed it. */
export function EraseRow({ address, onErased }: { address: string; onErased: (address: string) => void }) {
  const vault = useVault();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="delete"
        tone="danger"
        title="Erase on the server"
        subtitle="Your devices keep their books"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteDialog
          title="Erase the server’s copy?"
          message="Your 24 words will no longer find this vault there, so keep a backup. Sync turns off here, and pauses on your other devices. Each keeps what it has now."
          confirmLabel="Erase"
          onDelete={async () => {
            const server = readServerAddress(address);
            await eraseFromServer(vault, vault.signal, server);
            setAsking(false);
            onErased(server);
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
