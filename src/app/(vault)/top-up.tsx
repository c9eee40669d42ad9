import { DecoyFillScreen } from '@/features/decoy/components/decoy-fill-screen';
import { goBack } from '@/hooks/go-back';

export default function TopUpRoute() {
  return <DecoyFillScreen onClose={goBack} />;
}
