import { Platform, Settings } from 'react-native';

/** Hermes drops an iPhone's Region, the `in` of `en_US@rg=inzzzz`. */
export function deviceLocale(): string {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  if (Platform.OS !== 'ios') return locale;
  const region = /[@;]rg=([a-z]{2})/i.exec(Settings.get('AppleLocale'))?.[1];
  return region ? `${locale.split('-')[0]}-${region.toUpperCase()}` : locale;
}
