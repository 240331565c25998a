import { createContext } from 'react';

import type { DialogProps } from '../Dialog/Dialog';
import type { ToastProps } from '../Toast/Toast';

export interface Host {
  id: string;
  rank: number;
}

export interface Notices {
  toast: (ToastProps & { id: number }) | null;
  dialog: DialogProps | null;
  /** The one host that draws them. */
  hostId: string | undefined;
}

export interface NoticeControls {
  showToast(toast: ToastProps | null): void;
  showDialog(dialog: DialogProps): void;
  /** Returns the way to withdraw it. */
  offerHost(host: Host): () => void;
}

export const NoticesContext = createContext<Notices | null>(null);
export const NoticeControlsContext = createContext<NoticeControls | null>(null);
