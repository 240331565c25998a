import { NativeModules } from 'react-native';

const withMethods = (...names) =>
  Object.fromEntries(
    [...names, 'addListener', 'removeListeners'].map(name => [
      name,
      jest.fn(async () => {}),
    ]),
  );

// Only the native halves are replaced, so that these libraries run their own JavaScript.
Object.assign(NativeModules, {
  HtmlToPdf: withMethods('convert'),
  ImagePicker: withMethods('launchCamera', 'launchImageLibrary'),
  NotifeeApiModule: withMethods(
    'cancelTriggerNotifications',
    'createChannel',
    'createTriggerNotification',
  ),
  RNCNetInfo: withMethods('configure', 'getCurrentState'),
  SettingsManager: { getConstants: () => ({ settings: {} }), setValues() {} },
});
