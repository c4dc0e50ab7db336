export interface HeldTouch {
  /** For as long as a view that can be dragged on is mounted. Gives the way to stop. */
  watch: () => () => void;
  /** Keeps the touch that is down from scrolling, and from ending in a tap. */
  claim: () => void;
}

/** On a phone, a gesture that has become active already has the touch to itself. */
export const heldTouch: HeldTouch = { watch: () => () => {}, claim: () => {} };
