import { useLocalSearchParams } from 'expo-router';

import { DetailScreen } from '@/features/reports/components/detail-screen';

export default function ReportDetailPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DetailScreen id={id} />;
}
