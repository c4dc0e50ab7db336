import { totalPicksOf } from '../weaving/session';
import { cardNumbersOf } from '../weaving/turns';
import { packTwist } from '../weaving/twist';
import type { Band } from '../weaving/types';
import { cardsPhrase, turnsPhrase } from '../words/counts';
import { twistStatus } from '../words/editorTwist';
import { packLabels } from '../words/packLabels';
import type { Paper } from './Paper';

export function printPacks(paper: Paper, band: Band, limit: number): void {
  paper.heading(`Packs and their twist after one repeat (limit ${limit} turns)`, 30);
  band.design.packs.forEach((pack, index) => {
    const twist = packTwist(pack, limit);
    const flag = twist.state === 'reverse' ? 'REVERSE. ' : '';
    const cards = cardsPhrase(cardNumbersOf(band.design, pack.id));
    const { text } = twistStatus(twist, totalPicksOf(band));
    paper.paragraph(
      `${packLabels(band.design.packs)[index]}: ${pack.name}. ${cards}. Twist ${turnsPhrase(twist.net)}. ${flag}${text}.`,
    );
  });
}
