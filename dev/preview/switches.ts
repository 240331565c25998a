/** Dev switches are cookies, so that they hold for one browser and the proxy sees them. */
export type Switch = 'offline' | 'camera-denied' | 'large-text';

export function isOn(name: Switch, cookies: string): boolean {
  return cookies.split('; ').includes(`almirah-${name}=on`);
}

export function cookieFor(name: Switch, on: boolean): string {
  return `almirah-${name}=${on ? 'on' : 'off'}; path=/`;
}

/** Tells the stand-ins to look at the switches again, and whether the phone just went offline. */
export const NETWORK_CHANNEL = 'almirah-network';
/** Carries a tap on a pending notification to the app. */
export const NOTIFICATION_CHANNEL = 'almirah-notifications';
/** Where the vault's stand-in keeps the session. */
export const VAULT_KEY = 'almirah-vault';
