import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { DesignProvider } from './components';
import {
  AuthContext,
  SignInScreen,
  UnreadableScreen,
  useAuthState,
} from './features/auth';
import { useIntakeWork } from './features/intake';
import { useReminderNotifications } from './features/reminders';
import { useAppearance } from './features/settings';
import { FirstSyncScreen, useSyncNotices } from './features/sync';
import { useLocalTouchUps } from './features/touch-up';
import {
  AccountContext,
  RequestScope,
  useAccountState,
  useUpkeep,
} from './hooks';
import { Navigation, useEarlyWarmUp, useWarmUp } from './navigation';
import { type Services, ServicesContext } from './services';

export function App({ services }: { services: Services }): ReactElement {
  const { standing, auth, deleted, restore, signInAfresh } =
    useAuthState(services);
  useEarlyWarmUp(services.device.locale);
  return (
    <ServicesContext value={services}>
      <AuthContext value={auth}>
        <RequestScope>
          {typeof standing === 'string' ? (
            <DesignProvider>
              {standing === 'signed-out' && <SignInScreen deleted={deleted} />}
              {standing === 'unreadable' && (
                <UnreadableScreen onRetry={restore} onSignIn={signInAfresh} />
              )}
            </DesignProvider>
          ) : (
            <AccountContext value={standing}>
              <Provider store={standing.store}>
                <SignedIn />
              </Provider>
            </AccountContext>
          )}
        </RequestScope>
      </AuthContext>
    </ServicesContext>
  );
}

function SignedIn(): ReactElement {
  const hasRecords = useAccountState(state => state.records.cache !== null);
  return (
    <DesignProvider appearance={useAppearance()}>
      {hasRecords ? <Navigation /> : <FirstSyncScreen />}
      {hasRecords && <BackgroundWork />}
    </DesignProvider>
  );
}

/** A component of its own, so that what it watches redraws no screen. */
function BackgroundWork(): null {
  useUpkeep();
  useSyncNotices();
  useReminderNotifications();
  useIntakeWork();
  useLocalTouchUps();
  useWarmUp();
  return null;
}
