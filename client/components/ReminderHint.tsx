import type { ReminderPermissionState } from '@/hooks/useReminderPermission';

import { Banner } from './Banner';

/** Takes the result of useReminderPermission, and renders nothing once it is granted. */
export function ReminderHint({
  permission,
  requestPermission,
  openSettings,
}: ReminderPermissionState) {
  if (permission === 'denied') {
    return (
      <Banner
        icon="bell-off"
        title="Notifications are off."
        message="Allow them in your phone's settings to get reminders."
        action={{ label: 'Open settings', onPress: openSettings }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="neutral"
        icon="bell"
        message="Avens can remind you. A reminder never says what it is for."
        action={{ label: 'Turn on reminders', onPress: requestPermission }}
      />
    );
  }
  return null;
}
