import type { Services } from '../../../app/src/services';
import { cookieFor } from '../switches';

import { CodeScanner } from './CodeScanner';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { documentPicker, photoPicker } from './pickers';
import { printer, sharing } from './sharing';
import { storage, vault } from './storage';

export const browserServices: Services = {
  device: {
    locale: navigator.language,
    defaultServerUrl: `${location.origin}/api`,
    allowsPlainHttp: true,
    // The only thing that the owner goes there for is to allow the camera.
    openSystemSettings: () =>
      (document.cookie = cookieFor('camera-denied', false)),
    setAppearance: choice =>
      (document.documentElement.style.colorScheme =
        choice === 'system' ? '' : choice),
  },
  storage,
  vault,
  network,
  photoPicker,
  documentPicker,
  files,
  sharing,
  printer,
  notifications,
  haptics: { select() {}, succeed() {} },
  DatePicker,
  CodeScanner,
};
