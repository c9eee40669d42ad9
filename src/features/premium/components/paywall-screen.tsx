import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { IconWell } from '@/components/icons/icon';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { goBack } from '@/hooks/go-back';
import { useGate, usePremium } from '@/hooks/use-gate';
import { LocalEntitlements } from '@/platform/purchases/local-entitlements';

import { useCheckout } from '../use-checkout';
import { Benefits } from './benefits';
import { StandInStore } from './stand-in-store';

function Offer({ checkout }: { checkout: ReturnType<typeof useCheckout> }) {
  const { price, problem, cancelled, underWay, ask } = checkout;
  return (
    <>
      {problem ? (
        <View aria-live="polite">
          <Notice kind={cancelled ? 'info' : 'error'} message={problem} />
        </View>
      ) : null}
      <Button
        pill
        label={price ? `Buy for ${price}` : 'Buy'}
        busy={underWay === 'purchase'}
        onPress={() => ask('purchase')}
      />
      <Button variant="quiet" label="Restore" busy={underWay === 'restore'} onPress={() => ask('restore')} />
    </>
  );
}

export function PaywallScreen() {
  const { entitlement } = useGate().device;
  const premium = usePremium();
  const checkout = useCheckout();
  return (
    <Screen
      title="Premium"
      leading="close"
      footer={premium ? <Button pill label="Continue" onPress={goBack} /> : <Offer checkout={checkout} />}
    >
      <View aria-live="polite" style={styles.opening}>
        <IconWell name={premium ? 'done' : 'premium'} tone={premium ? 'in' : 'accent'} size={64} />
        <Text role="heading" aria-level={2} variant="title" centered>
          {premium ? 'Premium is on' : 'Room for more'}
        </Text>
        <Text tone="soft" centered>
          {premium ? 'Everything below is yours to use.' : 'Every security feature stays free.'}
        </Text>
      </View>
      <Benefits />
      {entitlement instanceof LocalEntitlements && (
        <StandInStore store={entitlement} onChange={checkout.startOver} />
      )}
      <Notice
        title="If Premium ends"
        message="Nothing is deleted. Your wallets and photos stay readable, lists and reports go back to the last 30 days, new wallets beyond 8 are blocked, and sync pauses."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: space.sm },
});
