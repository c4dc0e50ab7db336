import { range } from '../src/shared/weaving/lists';
import { opposite, SimpleCard } from './simpleCard';

// A place is a gap between two rows of the chart: 0 is below row 1. A way is 1 (up) or -1 (down).

const wrap = (place, rows) => ((place % rows) + rows) % rows;
const stepOf = (turn) => (turn === 'F' ? 1 : -1);
export const netOf = (turns) => [...turns].reduce((sum, turn) => sum + stepOf(turn), 0);
export const mostOf = (twists) => Math.max(0, ...twists.map(Math.abs));

const turnFrom = (turns, place, way) =>
  way > 0 ? turns[wrap(place, turns.length)] : opposite(turns[wrap(place - 1, turns.length)]);

export function isBorder({ cards }, packId) {
  return cards.every((card) => card.packId !== packId || new Set(card.holes).size === 1);
}

/** Weaves one card of each pack from the start, one way, and tells what each pick did. */
export function* trial(packs, way) {
  const cards = packs.map(() => new SimpleCard('S'));
  for (let place = 0; ; place += way) {
    const before = cards.map((card) => card.topHoles);
    const turns = packs.map((pack) => turnFrom(pack.turns, place, way));
    cards.forEach((card, index) => card.turn(turns[index]));
    const goingUp = way > 0 ? [before, turns] : [cards.map((c) => c.topHoles), turns.map(opposite)];
    const held = cards.filter((_, index) => !packs[index].onSwivels);
    yield { row: goingUp.join(), twist: mostOf(held.map((card) => card.twist)) };
  }
}

/** Where the pattern turns round when it is planned from pick 1, found by trying it each way. */
export function turningPoints(design, limitTurns) {
  const packs = design.packs.filter(({ id }) => !isBorder(design, id));
  if (packs.every(({ turns, onSwivels }) => onSwivels || netOf(turns) === 0)) return null;
  const rows = packs[0].turns.length;
  const [down, up] = [-1, 1].map((way) => {
    const within = [];
    for (const { row, twist } of trial(packs, way)) {
      if (twist > 4 * limitTurns) break;
      within.push(row);
    }
    return within;
  });
  const between = (below, above) => ({ first: above, low: -below, high: above });
  const wholeRepeats = ({ length }) => length - (length % rows);
  if (up.length >= rows) return between(wholeRepeats(down), wholeRepeats(up));
  const repeat = trial(packs, 1);
  const run = new Set([...down, ...up]);
  const holdsAll = range(1, rows).every(() => run.has(repeat.next().value.row));
  return holdsAll ? between(down.length, up.length) : between(0, rows);
}

/** `twists` are those of a border's cards, each counted so that a forward turn adds to it. */
function goesTooFar(twists, turn, limitTurns) {
  const after = twists.map((twist) => twist + stepOf(turn));
  const [low, high] = [Math.min(...twists), Math.max(...twists)];
  if (high - low < 8 * limitTurns) return mostOf(after) > Math.max(4 * limitTurns, mostOf(twists));
  // Cards that cannot all be within the limit keep within a turn of their middle.
  const middle = Math.ceil((low + high) / 2);
  return Math.abs(middle + stepOf(turn)) > Math.max(4, Math.abs(middle));
}

/**
 * What the chart asks for on each pick, and where that leaves it. `points` are where the pattern
 * turns round, counted from where it sets off. `borders` has each border's twists, by pack id.
 */
export function* chartFrom(design, start, { points, borders = {}, limitTurns } = {}) {
  const rows = design.packs[0].turns.length;
  let { place, way, borderPlace } = start;
  const reversed = { ...start.reversed };
  const twists = { ...borders };
  const flipped = {};
  for (let turnAt = points?.first; ; place += way, borderPlace++) {
    if (place - start.place === turnAt) {
      way = -way;
      turnAt = way > 0 ? points.high : points.low;
    }
    const packs = {};
    for (const { id, turns, onSwivels } of design.packs) {
      if (!(id in borders)) {
        packs[id] = { turn: turnFrom(turns, place, way), flip: false };
        continue;
      }
      const written = turnFrom(turns, borderPlace, 1);
      const twisting = () => (!reversed[id] === !flipped[id] ? written : opposite(written));
      const reverses = !onSwivels && goesTooFar(twists[id], twisting(), limitTurns);
      const flip = reverses && design.reverseForMe === 'flipping';
      if (flip) flipped[id] = !flipped[id];
      else if (reverses) reversed[id] = !reversed[id];
      twists[id] = twists[id].map((twist) => twist + stepOf(twisting()));
      packs[id] = { turn: reversed[id] ? opposite(written) : written, flip };
    }
    yield {
      packs,
      chart: { row: wrap(way > 0 ? place : place - 1, rows) + 1, rows, backwards: way < 0 },
      leaves: { place: place + way, way, borderPlace: borderPlace + 1, reversed: { ...reversed } },
    };
  }
}

/** What Reverse for me and the weaver's hands go by. Colours and names are no part of it. */
export function turningOf(design, limitTurns) {
  const planned = design.reverseForMe !== 'off';
  const cards = design.cards.map(({ id, packId }) => {
    const { turns, onSwivels } = design.packs.find((pack) => pack.id === packId);
    return [id, packId, turns, planned && [onSwivels, isBorder(design, packId)]].join();
  });
  return [cards.sort(), design.reverseForMe, planned && limitTurns].join();
}

/** Where an edited chart is taken up: on the same row, or on row 1 if that row has gone. */
export function sameRow(left, oldDesign, design, swings) {
  const [oldRows, rows] = [oldDesign, design].map(({ packs }) => packs[0].turns.length);
  const row = wrap(left.way > 0 ? left.place : left.place - 1, oldRows) + 1;
  const place = row > rows ? 0 : left.way > 0 ? row - 1 : row;
  const borderRow = wrap(left.borderPlace, oldRows) + 1;
  return {
    place,
    way: swings && row <= rows ? left.way : 1,
    borderPlace: swings ? (borderRow > rows ? 0 : borderRow - 1) : place,
    reversed: {},
  };
}
