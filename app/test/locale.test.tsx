import { Platform, Settings } from 'react-native';

import { currencyForLocale } from '@almirah/core/basics/money';

import { deviceLocale } from '../src/native/locale';

test.each([
  ['en-US', 'en_US@rg=inzzzz', 'INR', 'USD'],
  ['zh-Hans-CN', 'zh-Hans_CN@calendar=chinese;rg=gbsct', 'GBP', 'CNY'],
  ['de-DE', 'de_DE', 'EUR', 'EUR'],
  ['en-GB', undefined, 'GBP', 'GBP'],
])(
  '%s with the setting %s starts in %s on iOS and %s on Android',
  (locale, AppleLocale, ios, android) => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({ locale });
    if (Platform.OS === 'ios') Settings.set({ AppleLocale });
    expect(currencyForLocale(deviceLocale())).toBe(
      Platform.select({ ios, android }),
    );
  },
);
