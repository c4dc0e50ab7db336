import { unusedPackColour } from './colours';
import type { Pack } from './types';

/** All that decides whether two cards can share a pack. */
export type Turning = Pick<Pack, 'turns' | 'onSwivels'>;

export function packNamed(packs: Pack[], name: string): Pack | undefined {
  return packs.find((pack) => pack.name.toLowerCase() === name.toLowerCase());
}

/** Takes the first number and colour that the others leave free. */
export function newPack(others: Pack[], id: string, { turns, onSwivels }: Turning): Pack {
  let number = 1;
  while (packNamed(others, `Pack ${number}`)) number++;
  const displayHex = unusedPackColour(others.map((pack) => pack.displayHex));
  return { id, name: `Pack ${number}`, displayHex, onSwivels, turns };
}

export function isNamedByWeaver({ name }: Pack): boolean {
  return !/^Pack \d+$/.test(name);
}
