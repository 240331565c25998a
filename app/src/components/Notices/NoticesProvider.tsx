import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { DialogProps } from '../Dialog/Dialog';

import {
  type Host,
  type NoticeControls,
  NoticeControlsContext,
  type Notices,
  NoticesContext,
} from './context';

const TOAST_MS = 4000;
/** Long enough to notice a mistake and reach Undo. */
const TOAST_WITH_ACTION_MS = 8000;

export function NoticesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Notices['toast']>(null);
  const [dialogs, setDialogs] = useState<DialogProps[]>([]);
  const [hosts, setHosts] = useState<Host[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<NoticeControls>(
    () => ({
      showToast(next) {
        setToast(last => next && { ...next, id: (last?.id ?? 0) + 1 });
      },
      showDialog(question) {
        const dialog: DialogProps = {
          ...question,
          onAnswer(value) {
            setDialogs(waiting => waiting.filter(other => other !== dialog));
            question.onAnswer(value);
          },
        };
        Keyboard.dismiss();
        setDialogs(waiting => [...waiting, dialog]);
      },
      offerHost(host) {
        setHosts(others => [host, ...others]);
        return () => setHosts(all => all.filter(other => other !== host));
      },
    }),
    [],
  );

  const notices = useMemo(() => {
    const front = Math.max(...hosts.map(host => host.rank));
    const hostId = hosts.find(host => host.rank === front)?.id;
    return { toast, dialog: dialogs[0] ?? null, hostId };
  }, [toast, dialogs, hosts]);

  return (
    <NoticeControlsContext value={controls}>
      <NoticesContext value={notices}>{children}</NoticesContext>
    </NoticeControlsContext>
  );
}
