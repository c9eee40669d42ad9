import { useState } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/cards/card';
import { Notice } from '@/components/feedback/notice';
import { Screen } from '@/components/layout/screen';
import { useAction } from '@/hooks/use-action';
import { canSwitchAppIcon, currentAppIcon, DISGUISE_REACH, switchAppIcon } from '@/platform/privacy/app-icon';
import { APP_ICONS, type AppIcon } from '@/platform/privacy/app-icon-names';

import { IconChoice } from './icon-choice';

const readLauncher = () => ({ current: currentAppIcon(), canSwitch: canSwitchAppIcon() });

/** The icon is the device's, so no vault stores it and opening one never changes it. */
export function DisguiseScreen() {
  const [{ current, canSwitch }, setLauncher] = useState(readLauncher);
  const choose = useAction(async (icon: AppIcon) => {
    if (icon === current) return;
    await switchAppIcon(icon);
    setLauncher(readLauncher());
  });

  return (
    <Screen title="App icon" leading="back" lock>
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
