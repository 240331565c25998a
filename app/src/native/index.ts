import { Appearance, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { serverUrl } from '../../app.json';
import type { Services } from '../services';

import { CodeScanner } from './CodeScanner';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { deviceLocale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { sharing } from './sharing';
import { storage } from './storage';
import { vault } from './vault';

export const nativeServices: Services = {
  device: {
    locale: deviceLocale(),
    defaultServerUrl: serverUrl,
    allowsPlainHttp: __DEV__,
    openSystemSettings: () => void Linking.openSettings(),
    setAppearance: choice =>
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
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
  haptics: {
    select: () => trigger(Platform.OS === 'ios' ? 'selection' : 'effectTick'),
    succeed: () => trigger('notificationSuccess'),
  },
  DatePicker,
  CodeScanner,
};
