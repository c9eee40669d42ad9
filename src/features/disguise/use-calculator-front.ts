import { useEffect, useState } from 'react';

import { useGate } from '@/hooks/use-gate';
import { currentAppIcon } from '@/platform/privacy/app-icon';

const STORAGE_KEY = 'front';
const ON = 'calculator';

/** Whether a calculator stands in for the code screen; null until that is read. Like the icon, it is the device's. */
export function useCalculatorFront() {
  const { storage } = useGate().device;
  const [on, setOn] = useState<boolean | null>(null);

  useEffect(() => {
    const isOn = async () => currentAppIcon() === 'calculator' && (await storage.get(STORAGE_KEY)) === ON;
    // The pad must stay within reach, whatever fails.
    isOn().then(setOn, () => setOn(false));
  }, [storage]);

  async function turn(next: boolean) {
    await (next ? storage.set(STORAGE_KEY, ON) : storage.remove(STORAGE_KEY));
    setOn(next);
  }
  return { on, turn };
}
