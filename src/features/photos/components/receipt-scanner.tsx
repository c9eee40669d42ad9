import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { space } from '@/constants/theme';
import { useVault } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';

import { keepableCopy, scanReceipt } from '../capture.service';
import type { Picture } from '../photos.service';
import { CameraOverlay } from './camera-overlay';

/** What a scan has for the form. A field that it leaves out is to stay as it is. */
export type Scan = { amount?: string; date?: Day; photo?: Picture };

const OUTCOMES = {
  both: { kind: 'success', message: 'Amount and date filled in. Check them before you save.' },
  amountOnly: { kind: 'success', message: 'Amount filled in. No date was found, so check that too.' },
  nothing: { kind: 'error', message: 'No amount was found. Type it in, or scan again in better light.' },
  failed: { kind: 'error', message: 'The text could not be read. Type the amount in, or scan again.' },
} as const;
const DISCARDED = 'The image was discarded. Premium keeps receipt photos.';

type Finished = { scan: Scan; outcome: keyof typeof OUTCOMES };

/** The "Scan receipt" button, its camera, and a word on how the last scan went. */
export function ReceiptScanner({ onScan }: { onScan: (scan: Scan) => void }) {
  const vault = useVault();
  const [scanning, setScanning] = useState(false);
  const [said, setSaid] = useState<{ outcome: Finished['outcome']; kept: boolean } | null>(null);

  async function develop(uri: string, closed: AbortSignal): Promise<Finished> {
    const kept = vault.isPremium() ? { photo: await keepableCopy(uri) } : {};
    const reading = await scanReceipt(uri, vault.today(), closed);
    if (!reading?.amount) return { scan: kept, outcome: reading ? 'nothing' : 'failed' };
    const { amount, date } = reading;
    return date
      ? { scan: { ...kept, amount, date }, outcome: 'both' }
      : { scan: { ...kept, amount }, outcome: 'amountOnly' };
  }

  return (
    <View style={styles.scanner}>
      <Button variant="secondary" icon="scan" label="Scan receipt" onPress={() => setScanning(true)} />
      {said && (
        <Notice
          kind={OUTCOMES[said.outcome].kind}
          message={`${OUTCOMES[said.outcome].message}${said.kept ? '' : ` ${DISCARDED}`}`}
          onDismiss={() => setSaid(null)}
        />
      )}
      {scanning && (
        <CameraOverlay
          title="Scan receipt"
          advice="Lay the receipt flat, with its total and date in view. It is read on this device."
          develop={develop}
          onTaken={({ scan, outcome }) => {
            onScan(scan);
            setSaid({ outcome, kept: Boolean(scan.photo) });
          }}
          onClose={() => setScanning(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ scanner: { gap: space.sm } });
