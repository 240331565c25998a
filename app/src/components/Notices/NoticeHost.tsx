import { type ReactElement, useContext, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { space } from '../../theme';
import { Appear } from '../Appear/Appear';
import { Dialog } from '../Dialog/Dialog';
import { Toast } from '../Toast/Toast';

import { NoticesContext } from './context';
import { useNoticeControls } from './hooks';

const BACK_TO_FRONT = ['root', 'screen', 'sheet'] as const;
export type Layer = (typeof BACK_TO_FRONT)[number];

/**
 * Draws the toast and the dialog while it is the frontmost host. Native modals
 * cover whatever the root draws, so every screen and sheet has a host.
 */
export function NoticeHost({ layer }: { layer: Layer }): ReactElement | null {
  const id = useId();
  const notices = useContext(NoticesContext);
  const { offerHost, showToast } = useNoticeControls();
  useEffect(
    () => offerHost({ id, rank: BACK_TO_FRONT.indexOf(layer) }),
    [offerHost, id, layer],
  );

  if (notices?.hostId !== id) return null;
  const { toast, dialog } = notices;
  const act = (): void => {
    showToast(null);
    toast?.action?.onPress();
  };
  return (
    <>
      {toast && (
        <Appear key={toast.id} rise={space.lg} style={styles.toast}>
          <Toast
            message={toast.message}
            action={toast.action && { ...toast.action, onPress: act }}
          />
        </Appear>
      )}
      {dialog && (
        <Portal>
          <Dialog {...dialog} />
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It takes room of its own, so that it covers nothing that could be tapped.
  toast: {
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.sm,
  },
});
