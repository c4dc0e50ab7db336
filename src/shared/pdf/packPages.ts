import { forecastOf, type Project } from '../weaving/forecast';
import { totalPicksOf } from '../weaving/session';
import { cardNumbersOf } from '../weaving/turns';
import { picksForLength } from '../weaving/warp';
import { cardsPhrase, turnsPhrase } from '../words/counts';
import { twistStatus } from '../words/editorTwist';
import { packLabels } from '../words/packLabels';
import { planOnPaper } from '../words/paperPlan';
import type { Paper } from './Paper';

/** Paper is woven from pick 1, so a weave under way gives it only the length. */
export function printPacks(paper: Paper, { band, limitTurns, session }: Project): void {
  const { design } = band;
  const totalPicks = totalPicksOf(band, session);
  const forecast = forecastOf({ band, limitTurns }, totalPicks);
  const labels = packLabels(design.packs);
  paper.heading(`Packs and their twist after one repeat (limit ${limitTurns} turns)`, 30);
  if (totalPicks !== null) paper.paragraph(`The band ends at pick ${totalPicks}.`);
  const warpedFor = picksForLength(band.warp) ?? Infinity;
  if (warpedFor < (totalPicks ?? 0)) {
    paper.paragraph(`Whole repeats outrun the warp, which is cut for ${warpedFor} picks.`);
  }
  forecast.packs.forEach(({ pack, state, net }, packIndex) => {
    const flag = state === 'reverse' ? 'REVERSE. ' : '';
    const cards = cardsPhrase(cardNumbersOf(design, pack.id));
    const { text } = twistStatus(forecast, packIndex);
    paper.paragraph(
      `${labels[packIndex]}: ${pack.name}. ${cards}. Twist ${turnsPhrase(net)}. ${flag}${text}.`,
    );
  });
  if (!forecast.planned) return;
  paper.heading('Reverse for me: the plan from pick 1', 60);
  for (const words of planOnPaper(design, forecast.planned)) {
    paper.paragraph(words);
    paper.y += 3;
  }
}
