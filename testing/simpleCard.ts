const OTHER_SLANT = { S: 'Z', Z: 'S' };
const ANGLES = { SF: '/', ZB: '/', ZF: '\\', SB: '\\' };

export const opposite = (turn) => (turn === 'F' ? 'B' : 'F');

/** A square card on its four threads, as the weaver's hands know it. */
export class SimpleCard {
  constructor(slant) {
    this.threadedSlant = slant;
    this.slant = slant;
    this.corners = { topFar: 'A', topNear: 'B', lowNear: 'C', lowFar: 'D' };
    /** Quarter turns in the cord, counted the way that a forward turn of the card as threaded twists it. */
    this.twist = 0;
  }

  /** Gives the stitch: the threads that passed over the top and under it, and how they lie. */
  turn(turn) {
    const { topFar, topNear, lowNear, lowFar } = this.corners;
    this.corners =
      turn === 'F'
        ? { topFar: topNear, topNear: lowNear, lowNear: lowFar, lowFar: topFar }
        : { topFar: lowFar, topNear: topFar, lowNear: topNear, lowFar: lowNear };
    const angle = ANGLES[this.slant + turn];
    this.twist += angle === ANGLES[`${this.threadedSlant}F`] ? 1 : -1;
    return { hole: turn === 'F' ? topNear : topFar, under: turn === 'F' ? lowFar : lowNear, angle };
  }

  /** Swings the card about its upright axis. */
  flip() {
    const { topFar, topNear, lowNear, lowFar } = this.corners;
    this.corners = { topFar: topNear, topNear: topFar, lowNear: lowFar, lowFar: lowNear };
    this.slant = OTHER_SLANT[this.slant];
  }

  get isFlipped() {
    return this.slant !== this.threadedSlant;
  }

  /** Far, then near. */
  get topHoles() {
    return this.corners.topFar + this.corners.topNear;
  }
}
