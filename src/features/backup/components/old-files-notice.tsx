import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Notice } from '@/components/feedback/notice';
import { DeleteDialog } from '@/components/overlays/delete-dialog';
import { useGate } from '@/hooks/use-gate';
import { eraseOldFiles, listOldFiles } from '@/vault/storage/vault-files';

/** Offers to erase the files that were set aside after damage. They may hold either vault, so only the owner sees it. */
export function OldFilesNotice() {
  const { device } = useGate();
  const old = useQuery({ queryKey: ['old-files'], queryFn: () => listOldFiles(device) });
  const [asking, setAsking] = useState(false);
  if (!old.data?.length) return null;
  return (
    <>
      <Notice
        kind="warning"
        title="Damaged files were set aside"
        message="They take up space, and your 24 words may still open parts of them."
        action={{ label: 'Erase them', onPress: () => setAsking(true) }}
      />
      {asking && (
        <DeleteDialog
          title="Erase the damaged files?"
          message="Nothing can be recovered from them afterwards. What you use now is not touched."
          confirmLabel="Erase"
          onDelete={() => eraseOldFiles(device).then(() => old.refetch())}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
