import { Redirect } from 'expo-router';

/** An address is read only at launch, when no vault is open. A host's sub-path leads here. */
export default function UnknownRoute() {
  return <Redirect href="/start" />;
}
