import { isWithin, LIMITS } from '../weaving/limits';
import type { Settings } from '../weaving/types';

export const DEFAULT_SETTINGS: Settings = {
  twistLimit: 4,
  units: 'cm',
  defaultTakeUp: 10,
  newestPick: 'bottom',
  previewLength: 'repeat',
  previewFace: 'front',
  previewZoom: 0,
};

/** The part of MMKV that the app uses. */
export interface KeyValues {
  getString(key: string): string | undefined;
  getNumber(key: string): number | undefined;
  set(key: string, value: string | number): void;
}

/** Each value that is missing or not allowed gives way to its default. */
export function readSettings(values: Omit<KeyValues, 'set'>): Settings {
  const oneOf = <Key extends keyof Settings>(key: Key, allowed: Settings[Key][]): Settings[Key] =>
    allowed.find((value) => value === values.getString(key)) ?? DEFAULT_SETTINGS[key];
  const whole = (key: 'twistLimit' | 'previewZoom'): number => {
    const value = values.getNumber(key) ?? NaN;
    return Number.isInteger(value) && isWithin(value, LIMITS[key]) ? value : DEFAULT_SETTINGS[key];
  };
  const takeUp = values.getNumber('defaultTakeUp') ?? NaN;
  return {
    twistLimit: whole('twistLimit'),
    units: oneOf('units', ['cm', 'in']),
    defaultTakeUp: isWithin(takeUp, LIMITS.takeUpPct) ? takeUp : DEFAULT_SETTINGS.defaultTakeUp,
    newestPick: oneOf('newestPick', ['bottom', 'top']),
    previewLength: oneOf('previewLength', ['repeat', 'tiled', 'woven']),
    previewFace: oneOf('previewFace', ['front', 'back']),
    previewZoom: whole('previewZoom'),
  };
}

export function writeSettings(values: KeyValues, settings: Settings): void {
  for (const [key, value] of Object.entries(settings)) values.set(key, value);
}
