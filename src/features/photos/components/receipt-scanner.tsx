import { useState } from 'react';

import { IconButton } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { useVault } from '@/hooks/use-vault';

import { type Scan, scanReceipt } from '../capture.service';
import { CameraOverlay } from './camera-overlay';

export type { Scan };

/** Opens the camera and reads a receipt. The wallet's currency helps where the receipt names none. */
export function ScanButton({ currency, onScan }: { currency: string; onScan: (scan: Scan) => void }) {
  const vault = useVault();
  const [scanning, setScanning] = useState(false);
  return (
    <>
      <IconButton icon="scan" tone="accent" label="Scan receipt" onPress={() => setScanning(true)} />
      {scanning && (
        <CameraOverlay
          title="Scan receipt"
          advice="Lay the receipt flat, with its total and date in view. It is read on this device."
          develop={(uri, closed) => scanReceipt(vault, uri, currency, closed)}
          onTaken={onScan}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}

const OUTCOMES = {
  both: { kind: 'success', message: 'Amount and date filled in. Check them before you save.' },
  amountOnly: { kind: 'success', message: 'Amount filled in. No date was found, so check that too.' },
  nothing: { kind: 'error', message: 'No amount was found. Type it in, or scan again in better light.' },
  failed: { kind: 'error', message: 'The text could not be read. Type the amount in, or scan again.' },
} as const;

/** What the last scan filled in, and what it did not find. */
export function ScanNotice({ scan, onDismiss }: { scan: Scan | null; onDismiss: () => void }) {
  if (!scan) return null;
  const { kind, message } = OUTCOMES[scan.outcome];
  const sentences = [
    message,
    scan.direction === 'in' && 'It reads as a refund.',
    !scan.photo && 'The image was discarded. Premium keeps receipt photos.',
  ];
  return <Notice kind={kind} message={sentences.filter(Boolean).join(' ')} onDismiss={onDismiss} />;
}
