import { channelsOf } from '../drawing/shades';

export const rounded = (value: number): number => Math.round(value * 100) / 100;

const operandsByHex = new Map<string, string>();

export function rgb(hex: string): string {
  if (!operandsByHex.has(hex)) {
    const channels = channelsOf(hex).map((channel) => (channel / 255).toFixed(3));
    operandsByHex.set(hex, channels.join(' '));
  }
  return operandsByHex.get(hex)!;
}
