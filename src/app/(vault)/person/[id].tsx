import { useLocalSearchParams } from 'expo-router';

import { type PersonParams, PersonScreen } from '@/features/people/components/person-screen';

export default function PersonPage() {
  const params = useLocalSearchParams<PersonParams>();
  return <PersonScreen key={params.id} {...params} />;
}
