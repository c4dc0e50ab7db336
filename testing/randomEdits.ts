import * as cardEdits from '../src/shared/weaving/cardEdits';
import {
  balanceInFewestPicks,
  balanceKeepingPattern,
  balancePack,
} from '../src/shared/weaving/balance';
import * as packEdits from '../src/shared/weaving/packEdits';
import * as pickEdits from '../src/shared/weaving/pickEdits';
import { picksPerRepeat } from '../src/shared/weaving/turns';

/** Any one edit of the editor. It may be refused. */
export function randomEdit(design, random) {
  const card = () => random(design.cards.length);
  const pick = () => random(picksPerRepeat(design));
  const packId = () => design.packs[random(design.packs.length)].id;
  const id = () => `new${random(1e9)}`;
  const ifShort = (plan) => (plan.needs <= 48 ? plan.design : design);
  const edits = [
    () => cardEdits.paintHole(design, card(), random(4), design.palette[random(2)].id),
    () => cardEdits.flipSlant(design, card()),
    () => cardEdits.mirrorCards(design),
    () => cardEdits.swapBAndD(design),
    () => cardEdits.addCardAfter(design, card(), id()),
    () => cardEdits.removeCard(design, card()),
    () => cardEdits.moveCard(design, card(), card()),
    () => packEdits.addPack(design, card(), id()),
    () => packEdits.assignCard(design, card(), packId()),
    () => packEdits.deletePack(design, packId()),
    () => packEdits.setOnSwivels(design, packId(), random(3) === 0),
    () => pickEdits.flipTurn(design, pick(), random(design.packs.length)),
    () => pickEdits.addPick(design),
    () => pickEdits.insertPick(design, pick()),
    () => pickEdits.deletePick(design, pick()),
    () => pickEdits.movePick(design, pick(), pick()),
    () => ifShort(balancePack(design, packId())),
    () => ifShort(balanceKeepingPattern(design)),
    () => ifShort(balanceInFewestPicks(design)),
  ];
  return edits[random(edits.length)]();
}
