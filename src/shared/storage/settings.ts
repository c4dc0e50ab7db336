import { isWithin, LIMITS } from '../weaving/limits';
import type { Settings } from '../weaving/types';

export const DEFAULT_SETTINGS: Settings = {
  twistLimit: 4,
  units: 'cm',
  defaultTakeUp: 10,
  newestPick: 'bottom',
};

/** The part of MMKV that the app uses. */
export interface KeyValues {
  getString(key: string): string | undefined;
  getNumber(key: string): number | undefined;
  set(key: string, value: string | number): void;
}

/** Each value that is missing or not allowed gives way to its default. */
export function readSettings(values: KeyValues): Settings {
  const twistLimit = values.getNumber('twistLimit') ?? NaN;
  const takeUp = values.getNumber('defaultTakeUp') ?? NaN;
  const limitAllowed = Number.isInteger(twistLimit) && isWithin(twistLimit, LIMITS.twistLimit);
  return {
    twistLimit: limitAllowed ? twistLimit : DEFAULT_SETTINGS.twistLimit,
    units: values.getString('units') === 'in' ? 'in' : DEFAULT_SETTINGS.units,
    defaultTakeUp: isWithin(takeUp, LIMITS.takeUpPct) ? takeUp : DEFAULT_SETTINGS.defaultTakeUp,
    newestPick: values.getString('newestPick') === 'top' ? 'top' : DEFAULT_SETTINGS.newestPick,
  };
}

export function writeSettings(values: KeyValues, settings: Settings): void {
  for (const [key, value] of Object.entries(settings)) values.set(key, value);
}
