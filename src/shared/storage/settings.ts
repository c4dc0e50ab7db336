import type { Settings } from '../weaving/types';

export const DEFAULT_SETTINGS: Settings = { twistLimit: 4, units: 'cm', defaultTakeUp: 10 };

/** The part of MMKV that the app uses. */
export interface KeyValues {
  getString(key: string): string | undefined;
  getNumber(key: string): number | undefined;
  set(key: string, value: string | number): void;
}

export function readSettings(values: KeyValues): Settings {
  return {
    twistLimit: values.getNumber('twistLimit') ?? DEFAULT_SETTINGS.twistLimit,
    units: values.getString('units') === 'in' ? 'in' : DEFAULT_SETTINGS.units,
    defaultTakeUp: values.getNumber('defaultTakeUp') ?? DEFAULT_SETTINGS.defaultTakeUp,
  };
}

export function writeSettings(values: KeyValues, settings: Settings): void {
  for (const [key, value] of Object.entries(settings)) values.set(key, value);
}
