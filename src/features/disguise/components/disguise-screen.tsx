import { useState } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { Screen } from '@/components/layout/screen';
import { useAction } from '@/hooks/use-action';
import { canSwitchAppIcon, currentAppIcon, DISGUISE_REACH, switchAppIcon } from '@/platform/privacy/app-icon';
import { APP_ICONS, type AppIcon } from '@/platform/privacy/app-icon-names';

import { useCalculatorFront } from '../use-calculator-front';
import { CalculatorPractice } from './calculator-practice';
import { IconChoice } from './icon-choice';

const readLauncher = () => ({ current: currentAppIcon(), canSwitch: canSwitchAppIcon() });

/** The icon is the device's, so no vault stores it and opening one never changes it. */
export function DisguiseScreen() {
  const [{ current, canSwitch }, setLauncher] = useState(readLauncher);
  const front = useCalculatorFront();
  const [practising, setPractising] = useState(false);
  const turnOff = useAction(() => front.turn(false));
  const choose = useAction(async (icon: AppIcon) => {
    if (icon === current) return;
    await switchAppIcon(icon);
    setLauncher(readLauncher());
    await front.turn(false);
  });

  if (practising) {
    const leave = () => setPractising(false);
    return <CalculatorPractice onBack={leave} onPassed={() => front.turn(true).then(leave)} />;
  }

  return (
    <Screen title="App icon" leading="back">
      <View role="radiogroup" aria-label="App icon">
        <RowCard>
          {APP_ICONS.map((icon) => (
            <IconChoice
              key={icon}
              icon={icon}
              selected={icon === current}
              disabled={!canSwitch && icon !== current}
              onPress={() => void choose.run(icon)}
            />
          ))}
        </RowCard>
      </View>
      {choose.failure ? <Notice kind="error" message="The icon could not be changed. Try again." /> : null}
      {current === 'calculator' && front.on !== null && (
        <RowCard>
          <SettingsRow
            icon="code"
            title="Open as a calculator"
            subtitle={
              front.on
                ? 'Type your code, then =. Hold = for the usual pad.'
                : 'A working calculator replaces the code screen'
            }
            value={front.on}
            onValueChange={(on) => (on ? setPractising(true) : void turnOff.run())}
          />
        </RowCard>
      )}
      {turnOff.failure ? <Notice kind="error" message={turnOff.failure} /> : null}
      {canSwitch ? null : (
        <Notice
          kind="success"
          title="Icon changed"
          message="To change it again, close the app and open it from its new icon."
        />
      )}
      <Notice title="What changes" message={DISGUISE_REACH} />
    </Screen>
  );
}
