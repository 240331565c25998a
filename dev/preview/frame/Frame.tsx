import './frame.css';

import { type ReactElement, useEffect, useState } from 'react';

import type { PlannedNotification } from '../../../app/src/services';
import { DEMO_EMAIL } from '../../demo/email';
import type { DevState } from '../../server/types';
import {
  cookieFor,
  isOn,
  NETWORK_CHANNEL,
  NOTIFICATION_CHANNEL,
  type Switch,
} from '../switches';

const POLL_MS = 1000;

function useDevState(): DevState | null {
  const [state, setState] = useState<DevState | null>(null);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/dev/state').catch(() => null);
      if (response?.ok) setState(await response.json());
    }, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

function Toggle(props: {
  label: string;
  initial: boolean;
  onChange: (on: boolean) => void;
}): ReactElement {
  return (
    <label className="entry">
      <input
        type="checkbox"
        defaultChecked={props.initial}
        onChange={event => props.onChange(event.target.checked)}
      />{' '}
      {props.label}
    </label>
  );
}

function PhoneSwitch({
  name,
  label,
}: {
  name: Switch;
  label: string;
}): ReactElement {
  function flip(on: boolean): void {
    document.cookie = cookieFor(name, on);
    new BroadcastChannel(NETWORK_CHANNEL).postMessage(name === 'offline' && on);
  }
  return (
    <Toggle
      label={label}
      initial={isOn(name, document.cookie)}
      onChange={flip}
    />
  );
}

/** The app at a phone's size, with the dev controls outside it. */
export function Frame(): ReactElement {
  const state = useDevState();
  const pending: PlannedNotification[] = JSON.parse(
    localStorage.getItem(NOTIFICATION_CHANNEL) ?? '[]',
  );

  return (
    <main className="desk">
      <iframe title="Almirah" src={location.href} allow="camera" />
      <aside>
        <h1>Almirah</h1>
        <p>
          Sign in as <b>{DEMO_EMAIL}</b> for a furnished home, or with any other
          address for an empty one.
        </p>

        <h2>Mailbox</h2>
        {!state?.mail.length && (
          <p className="entry">Sign-in codes arrive here.</p>
        )}
        {state?.mail.slice(0, 3).map(({ to, code }) => (
          <p className="entry" key={code}>
            <b>{code}</b> <small>{to}</small>
          </p>
        ))}

        <h2>Pretend</h2>
        <PhoneSwitch name="offline" label="Go offline" />
        <PhoneSwitch name="camera-denied" label="Deny the camera" />
        <PhoneSwitch name="large-text" label="Double the text size" />
        <Toggle
          label="Stop the server"
          initial={false}
          onChange={on =>
            fetch(`/dev/power/${on ? 'off' : 'on'}`, { method: 'PUT' })
          }
        />
        {state && (
          <Toggle
            label="Make the AI fail"
            initial={state.ai === 'failing'}
            onChange={on =>
              fetch(`/dev/ai/${on ? 'failing' : 'model'}`, { method: 'PUT' })
            }
          />
        )}

        {pending.length > 0 && <h2>Pending notifications</h2>}
        {pending.slice(0, 2).map(({ id, at, title, itemId }) => (
          <button
            className="entry"
            key={id}
            onClick={() =>
              new BroadcastChannel(NOTIFICATION_CHANNEL).postMessage({ itemId })
            }
          >
            {title} <small>{new Date(at).toLocaleString()}</small>
          </button>
        ))}
      </aside>
    </main>
  );
}
