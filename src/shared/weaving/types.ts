export type Turn = 'F' | 'B';
export type Slant = 'S' | 'Z';

export interface Colour {
  id: string;
  hex: string;
  label: string;
}

export interface Card {
  id: string;
  /** Colour ids in holes A to D. */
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

/** What the editor changes, and so what Undo restores. */
export interface Design {
  palette: Colour[];
  cards: Card[];
  packs: Pack[];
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
  createdAt: string;
  updatedAt: string;
}

/** The turning that holds from one pick until the next stretch begins. */
export interface Stretch {
  from: number;
  packs: { id: string; turns: string }[];
  packIdByCard: Record<string, string>;
}

interface MarkOnPack {
  pick: number;
  packId: string;
  /** Names the pack after it has been deleted. */
  packName: string;
}

interface Reversal extends MarkOnPack {
  kind: 'reversal';
}

interface Untwist extends MarkOnPack {
  kind: 'untwist';
  /** Each card's turn count when its threads were combed out. */
  zeroByCard: Record<string, number>;
}

export type Mark = Reversal | Untwist;

export interface WeaveHistory {
  stretches: Stretch[];
  /** In the order that they were made, which is not pick order after going back. */
  marks: Mark[];
  /** The threading when the weave was last opened, to tell that it has changed. */
  threading: string;
  /** Weave another repeat: holds for as long as the warp slip asks for the same picks. */
  extension: { slipPicks: number; to: number } | null;
}

export interface WeaveSession {
  bandId: string;
  currentPick: number;
  totalPicks: number | null;
  history: WeaveHistory;
  updatedAt: string;
}

export type Units = 'cm' | 'in';

export interface Settings {
  twistLimit: number;
  units: Units;
  defaultTakeUp: number;
}
