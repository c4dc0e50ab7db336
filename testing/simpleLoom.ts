import { opposite, SimpleCard } from './simpleCard';
import { chartFrom, isBorder, sameRow, turningOf, turningPoints } from './simplePlan';

const idsIn = ({ cards }, packId) => cards.filter((c) => c.packId === packId).map(({ id }) => id);
const idAndSlant = ({ id, slant }) => [id, slant];

/**
 * A loom with none of the app's arithmetic. It keeps each chart that the weaver has followed, and
 * finds everything by threading fresh cards and weaving them again from pick 1.
 */
export class SimpleLoom {
  /** In mid-weave the rules leave the pattern's turning points open, so the loom asks for them. */
  constructor(design, limitTurns = 4, askTurningPoints?) {
    Object.assign(this, { design, limitTurns, askTurningPoints });
    this.restart();
  }

  restart() {
    const { design, limitTurns } = this;
    this.marks = [];
    this.charts = [];
    this.twins = {};
    const start = { place: 0, way: 1, borderPlace: 0, reversed: {} };
    const points = design.reverseForMe === 'off' ? null : turningPoints(design, limitTurns);
    this.follow({ from: 1, design, start, leads: {} }, points, () => 0);
  }

  follow(chart, points, twistOf) {
    const { design, limitTurns } = this;
    const borders = {};
    for (const { id } of design.reverseForMe === 'off' ? [] : design.packs) {
      if (isBorder(design, id)) borders[id] = idsIn(design, id).map(twistOf);
    }
    const coming = chartFrom(design, chart.start, { points, borders, limitTurns });
    this.charts.push({ ...chart, turning: turningOf(design, limitTurns), coming, picks: [] });
  }

  static pickOf(chart, pick) {
    while (chart.picks.length <= pick - chart.from) chart.picks.push(chart.coming.next().value);
    return chart.picks[pick - chart.from];
  }

  /** The card whose place an added card had in a chart, or on a mark, from before it was added. */
  standIn(id, isKnown) {
    return isKnown(id) || !this.twins[id] ? id : this.standIn(this.twins[id], isKnown);
  }

  packOf({ design }, cardId) {
    const find = (id) => design.cards.find((card) => card.id === id);
    return find(this.standIn(cardId, find))?.packId;
  }

  /** Weaves from pick 1. Gives the cards, and for each pick what each card did and how it stood. */
  weave(lastPick, marks = this.marks) {
    const slants = new Map(this.charts.flatMap(({ design }) => design.cards.map(idAndSlant)));
    for (const { id, slant } of this.design.cards) slants.set(id, slant);
    const cards = new Map([...slants].map(([id, slant]) => [id, new SimpleCard(slant)]));
    let reversed = new Map();
    let chart, packIds;
    const picks = [];
    for (let pick = 1; pick <= lastPick; pick++) {
      for (chart of this.charts.filter(({ from }) => from === pick)) {
        packIds = new Map([...cards.keys()].map((id) => [id, this.packOf(chart, id)]));
        const { leads } = chart;
        reversed = new Map([...packIds].map(([id, packId]) => [id, reversed.get(leads[packId])]));
      }
      const asked = SimpleLoom.pickOf(chart, pick);
      const marked = marks.filter((mark) => mark.kind !== 'untwist' && mark.pick === pick);
      const byCard = {};
      for (const [id, card] of cards) {
        const step = asked.packs[packIds.get(id)];
        if (!step) continue;
        const wasFlipped = card.isFlipped;
        for (const { kind } of marked.filter(({ cardIds }) => cardIds.includes(id))) {
          if (kind === 'flip') card.flip();
          else reversed.set(id, !reversed.get(id));
        }
        const byHand = { flipped: card.isFlipped, reversed: !!reversed.get(id) };
        if (step.flip) card.flip();
        const turn = reversed.get(id) ? opposite(step.turn) : step.turn;
        const [now, flips] = [card.topHoles, card.isFlipped !== wasFlipped];
        const stitch = card.turn(turn);
        const { topHoles: after, slant, twist } = card;
        byCard[id] = { turn, flips, now, after, slant, twist, byHand, ...stitch };
      }
      picks.push({ chart: asked.chart, byCard });
    }
    return { cards, picks };
  }

  /** Every stitch of a card up to a pick. */
  replay({ id, holes }, lastPick) {
    return this.weave(lastPick).picks.map(({ byCard }) => {
      const colourId = holes['ABCD'.indexOf(byCard[id].hole)];
      const colour = this.design.palette.findIndex((each) => each.id === colourId);
      return { ...byCard[id], colour };
    });
  }

  twistBefore(pick, marks?) {
    const { cards } = this.weave(pick - 1, marks);
    return (id) => cards.get(id)?.twist ?? 0;
  }

  zeroOf(cardId) {
    return this.marks.findLast(({ zeros }) => zeros && cardId in zeros)?.zeros[cardId] ?? 0;
  }

  /** The band or the limit may have been edited, with the weaver on this pick. */
  edit(design, limitTurns, pick) {
    const known = (card) => this.design.cards.some(({ id }) => id === card.id);
    design.cards.forEach((card, index) => {
      if (known(card)) return;
      const distance = (other) => Math.abs(design.cards.indexOf(other) - index);
      const near = design.cards.filter(known).sort((a, b) => distance(a) - distance(b));
      const twin = (near.find(({ packId }) => packId === card.packId) ?? near[0]).id;
      this.twins[card.id] = twin;
      this.marks = this.marks.map(({ zeros, cardIds, ...mark }) => ({
        ...mark,
        zeros: zeros && twin in zeros ? { ...zeros, [card.id]: zeros[twin] } : zeros,
        cardIds: cardIds?.includes(twin) ? [...cardIds, card.id] : cardIds,
      }));
    });
    Object.assign(this, { design, limitTurns });
    if (turningOf(design, limitTurns) !== this.charts.at(-1).turning) this.turnAfresh(pick);
  }

  /** The card that a pack takes its reversals from: its own, or the one that it was split from. */
  leadOf({ id: packId, turns }, before) {
    const ids = idsIn(this.design, packId);
    const turnedSo = (id) =>
      before.design.packs.some(
        (pack) => pack.id === this.packOf(before, id) && pack.turns === turns,
      );
    const stayed = ids.find((id) => this.packOf(before, id) === packId);
    return stayed ?? idsIn(before.design, packId)[0] ?? ids.find(turnedSo) ?? ids[0];
  }

  turnAfresh(pick) {
    const { design } = this;
    const planned = design.reverseForMe !== 'off';
    this.charts = this.charts.filter(({ from }) => from <= pick);
    const before = this.charts.at(-1);
    const leads = Object.fromEntries(design.packs.map((p) => [p.id, this.leadOf(p, before)]));
    this.marks = this.marks.flatMap((mark) => {
      const done = mark.pick < pick || (mark.kind === 'flip' && mark.pick === pick);
      if (done || mark.kind === 'untwist') return [mark];
      const cards = design.cards.filter(({ packId }) => mark.cardIds.includes(leads[packId]));
      const dropped = cards.length === 0 || (planned && mark.pick > pick);
      return dropped ? [] : [{ ...mark, cardIds: cards.map(({ id }) => id) }];
    });

    const left = pick > before.from ? SimpleLoom.pickOf(before, pick - 1).leaves : before.start;
    const points = planned ? this.askTurningPoints() : null;
    const start = sameRow(left, before.design, design, points !== null);
    for (const { id } of planned ? design.packs.filter((p) => isBorder(design, p.id)) : []) {
      start.reversed[id] = left.reversed[this.packOf(before, leads[id])];
    }

    // A trial pick shows which way each card's cord twists when the chart says Forward.
    const chart = { from: pick, design, start, leads };
    this.charts.push({ ...chart, coming: chartFrom(design, start), picks: [] });
    const { byCard } = this.weave(pick).picks.at(-1);
    const twistOf = this.twistBefore(pick);
    this.charts.pop();
    this.follow(chart, points, (id) => {
      const { flipped, reversed } = byCard[id].byHand;
      return (flipped === reversed ? 1 : -1) * (twistOf(id) - this.zeroOf(id));
    });
  }

  /** A second one on the same pick would cancel the first, so it is not made. */
  reverse(kind, packId, pick) {
    const cardIds = idsIn(this.design, packId);
    const has = (mark) => mark.pick === pick && cardIds.every((id) => mark.cardIds?.includes(id));
    if (!this.marks.some(has)) this.marks.push({ kind, pick, cardIds });
  }

  untwist(packId, pick) {
    const twistOf = this.twistBefore(pick);
    const zeros = Object.fromEntries(idsIn(this.design, packId).map((id) => [id, twistOf(id)]));
    this.marks.push({ kind: 'untwist', pick, zeros });
  }

  remove(markIndex) {
    const kept = this.marks.toSpliced(markIndex, 1);
    this.marks = kept.map((mark, index) => {
      if (!mark.zeros || index < markIndex) return mark;
      const [was, is] = [this.marks, kept].map((marks) => this.twistBefore(mark.pick, marks));
      const zeros = Object.entries(mark.zeros).map(([id, zero]) => [id, zero + is(id) - was(id)]);
      return { ...mark, zeros: Object.fromEntries(zeros) };
    });
  }

  /** Each pick as the weaver sees it, card 1 first. */
  shown(lastPick) {
    const { cards, packs, palette } = this.design;
    const zeros = Object.fromEntries(cards.map(({ id }) => [id, this.zeroOf(id)]));
    return this.weave(lastPick).picks.map(({ chart, byCard }) => {
      const each = (part) => cards.map(({ id }) => byCard[id][part]).join('');
      const colourOf = ({ id, holes }) => holes['ABCD'.indexOf(byCard[id].hole)];
      const twistOf = (id) => Math.abs(byCard[id].twist - zeros[id]);
      return {
        ...chart,
        arrows: each('turn'),
        flips: each('flips'),
        now: each('now'),
        after: each('after'),
        slants: each('slant'),
        angles: each('angle'),
        colours: cards.map((c) => palette.findIndex(({ id }) => id === colourOf(c))).join(''),
        twistByCard: cards.map(({ id }) => byCard[id].twist - zeros[id]).join(),
        twistByPack: packs.map(({ id }) => Math.max(...idsIn(this.design, id).map(twistOf))).join(),
      };
    });
  }
}
