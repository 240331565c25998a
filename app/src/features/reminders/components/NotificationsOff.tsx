import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { Banner } from '../../../components';
import { useLocalValue } from '../../../hooks';
import { useServices } from '../../../services';
import { notificationsAllowed } from '../hooks/useNotifications';

/** Shown after the owner said no, with the way to change their mind. */
export function NotificationsOff(): ReactElement | null {
  const { device, notifications } = useServices();
  const [allowed, setAllowed] = useLocalValue(notificationsAllowed);
  const [inSettings, setInSettings] = useState(false);

  useEffect(() => {
    if (!inSettings) return;
    const listener = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      setInSettings(false);
      notifications.askPermission().then(setAllowed, () => null);
    });
    return () => listener.remove();
  }, [inSettings, notifications, setAllowed]);

  if (allowed !== false) return null;
  return (
    <Banner
      icon="bell-off-outline"
      message="Notifications are off, so reminders show only in the app."
      action={{
        label: 'Turn on',
        onPress() {
          setInSettings(true);
          device.openSystemSettings();
        },
      }}
    />
  );
}
