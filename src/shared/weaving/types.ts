export type Turn = 'F' | 'B';
export type Slant = 'S' | 'Z';

export interface Colour {
  id: string;
  hex: string;
  label: string;
}

export interface Card {
  id: string;
  /** Colour ids in holes A to D, or `EMPTY_HOLE`. */
  holes: string[];
  slant: Slant;
  packId: string;
}

export interface Pack {
  id: string;
  name: string;
  displayHex: string;
  onSwivels: boolean;
  /** One repeat, a letter a pick. Every pack of a band has the same number. */
  turns: string;
}

/** Off, or on with the way that borders reverse: by turning the other way or by being flipped. */
export type ReverseForMe = 'off' | 'turning' | 'flipping';

/** What the editor changes, and so what Undo restores. */
export interface Design {
  palette: Colour[];
  cards: Card[];
  packs: Pack[];
  reverseForMe: ReverseForMe;
}

export interface WarpInput {
  /** Null until entered, which leaves the weave open-ended. */
  lengthCm: number | null;
  fringeCm: number;
  wasteCm: number;
  takeUpPct: number;
  picksPerCm: number;
}

export interface Band {
  id: string;
  name: string;
  design: Design;
  warp: WarpInput;
  /** The place in Thread the cards, while warping is under way. */
  threadedCards?: number;
  createdAt: string;
  updatedAt: string;
}

export type Units = 'cm' | 'in';

export interface Settings {
  twistLimit: number;
  units: Units;
  defaultTakeUp: number;
  /** The end of the woven band that has the newest pick. The top is how the weaver sees it. */
  newestPick: 'bottom' | 'top';
  /** One repeat, three, or the band as Reverse for me will weave it. */
  previewLength: 'repeat' | 'tiled' | 'woven';
  previewFace: 'front' | 'back';
  /** Steps in from the size that suits the band, or out if negative. */
  previewZoom: number;
}
