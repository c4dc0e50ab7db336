/**
 * A loom with none of the app's arithmetic: every card remembers each turn that it was given, and
 * everything else is found by turning the card through them again, from the first.
 */
export class SimpleLoom {
  constructor(design) {
    this.design = design;
    this.restart();
  }

  restart() {
    this.pick = 1;
    this.marks = [];
    this.woven = Object.fromEntries(this.design.cards.map(({ id }) => [id, []]));
  }

  written(card, pick) {
    const { id, turns } = this.design.packs.find((pack) => pack.id === card.packId);
    return { packId: id, turn: turns[(pick - 1) % turns.length] };
  }

  turnOf({ packId, turn }, pick, marks = this.marks) {
    for (const mark of marks) {
      const applies = mark.kind === 'reversal' && mark.packId === packId && mark.pick <= pick;
      if (applies) turn = turn === 'F' ? 'B' : 'F';
    }
    return turn;
  }

  /** Every stitch of a card up to a pick, with how the card stands after each. */
  replay(card, lastPick, marks = this.marks) {
    const stitches = [];
    let rotation = 0;
    let count = 0;
    for (let pick = 1; pick <= lastPick; pick++) {
      const given = this.woven[card.id][pick - 1] ?? this.written(card, pick);
      const turn = this.turnOf(given, pick, marks);
      rotation = (rotation + (turn === 'F' ? 1 : 3)) % 4;
      count += turn === 'F' ? 1 : -1;
      const colourId = card.holes[turn === 'F' ? rotation : (rotation + 1) % 4];
      const colour = this.design.palette.findIndex(({ id }) => id === colourId);
      const angle = { SF: '/', ZB: '/', ZF: '\\', SB: '\\' }[card.slant + turn];
      stitches.push({ turn, rotation, count, colour, angle });
    }
    return stitches;
  }

  countBefore(card, pick, marks?) {
    return this.replay(card, pick - 1, marks).at(-1)?.count ?? 0;
  }

  goTo(pick) {
    for (const card of this.design.cards) {
      const woven = this.woven[card.id];
      while (woven.length < pick - 1) woven.push(this.written(card, woven.length + 1));
      woven.length = pick - 1;
    }
    this.pick = pick;
  }

  edit(design) {
    design.cards.forEach(({ id }, index) => {
      if (this.woven[id]) return;
      const neighbour = design.cards[index - 1].id;
      this.woven[id] = [...this.woven[neighbour]];
      for (const { zeros } of this.marks)
        if (zeros && neighbour in zeros) zeros[id] = zeros[neighbour];
    });
    this.design = design;
  }

  reverse(packId, pick) {
    const same = (mark) => mark.kind === 'reversal' && mark.packId === packId && mark.pick === pick;
    if (this.marks.some(same)) this.marks = this.marks.filter((mark) => !same(mark));
    else this.marks.push({ kind: 'reversal', packId, pick });
  }

  untwist(packId) {
    const zeros = {};
    for (const card of this.cardsOf(packId)) zeros[card.id] = this.countBefore(card, this.pick);
    this.marks.push({ kind: 'untwist', pick: this.pick, zeros });
  }

  remove(index) {
    const gone = this.marks[index];
    this.marks.forEach(({ zeros, pick }, at) => {
      if (!zeros || at <= index) return;
      const earlier = this.marks.slice(0, at);
      const without = earlier.filter((mark) => mark !== gone);
      for (const card of this.design.cards.filter(({ id }) => id in zeros)) {
        zeros[card.id] +=
          this.countBefore(card, pick, without) - this.countBefore(card, pick, earlier);
      }
    });
    this.marks.splice(index, 1);
  }

  cardsOf(packId) {
    return this.design.cards.filter((card) => card.packId === packId);
  }

  rows() {
    const columns = this.design.cards.map((card) => this.replay(card, this.pick));
    return columns[0].map((_, row) => ({
      colours: columns.map((column) => column[row].colour).join(''),
      angles: columns.map((column) => column[row].angle).join(''),
    }));
  }

  packs() {
    return this.design.packs.map(({ id }) => {
      let twist = 0;
      let turn;
      const tops = {};
      for (const card of this.cardsOf(id)) {
        const now = this.replay(card, this.pick).at(-1);
        const zero = this.marks.findLast(({ zeros }) => zeros && card.id in zeros)?.zeros[card.id];
        const own = now.count - (zero ?? 0);
        if (Math.abs(own) > Math.abs(twist)) twist = own;
        turn = now.turn;
        tops[this.design.cards.indexOf(card) + 1] = 'ABCDA'.slice(now.rotation, now.rotation + 2);
      }
      return { turn, twist, tops };
    });
  }
}
