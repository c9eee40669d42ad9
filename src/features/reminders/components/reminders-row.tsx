import { SettingsRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { useAction } from '@/hooks/use-action';
import { usePreference, useVault } from '@/hooks/use-vault';
import { REMINDER_SCOPE } from '@/platform/system/notifications';

import { useNotificationAccess } from '../use-reminders';

export function RemindersRow() {
  const vault = useVault();
  const wanted = usePreference('remindersOn');
  const { access, ask } = useNotificationAccess();
  const save = useAction(
    (remindersOn: boolean) =>
      // A browser shows its question only during the tap.
      Promise.all([remindersOn && access === 'undecided' && ask(), vault.setPreferences({ remindersOn })]),
    { everyTap: true },
  );
  return (
    <>
      <SettingsRow
        icon="bell"
        title="Reminders"
        subtitle={
          wanted && access === 'denied'
            ? 'Notifications are blocked in this device’s settings, so due days show only in the app'
            : `“You have a reminder” at 09:00 on a due day${REMINDER_SCOPE}`
        }
        // Until the system has been asked nothing can arrive, so the switch shows off.
        value={wanted && (access === 'granted' || access === 'denied')}
        onValueChange={save.run}
      />
      {save.failure ? <Notice kind="error" message={save.failure} /> : null}
    </>
  );
}
