import { useState } from 'react';
import type { BalanceReport } from '@/components/twist/BalanceNote';
import { editDesign } from '@/shared/store/editActions';
import { balancePack, twistChanges, type BalancePlan } from '@/shared/weaving/balance';
import { weaveAhead, type Project } from '@/shared/weaving/forecast';
import { setReverseForMe } from '@/shared/weaving/plan';
import { packById } from '@/shared/weaving/turns';
import { packTwist } from '@/shared/weaving/twist';
import type { Design, ReverseForMe } from '@/shared/weaving/types';
import { balancedHeadline, heightOf, sideEffects, tooLong } from '@/shared/words/balanceWords';
import { useAppDispatch } from '../storeHooks';

interface Balancing {
  report: BalanceReport | null;
  balance: (packId: string) => void;
  applyToAll: (balance: BalancePlan) => void;
  setPlan: (way: ReverseForMe) => void;
  dismiss: () => void;
}

export function useBalancing(
  project: Project,
  onAdded: (firstIndex: number, lastIndex: number) => void,
): Balancing {
  const { id, design } = project.band;
  const dispatch = useAppDispatch();
  // A report holds only while the design is still the one that it speaks of.
  const [report, setReport] = useState<(BalanceReport & { design: Design }) | null>(null);

  const apply = (changed: Design, told: BalanceReport): void => {
    dispatch(editDesign(id, () => changed));
    setReport({ ...told, design: changed });
  };
  const append = ({ design: longer, needs, added }: BalancePlan, told: BalanceReport): void => {
    apply(longer, { ...told, did: 'Balance', addedFrom: needs - added });
    onAdded(needs - added, needs - 1);
  };

  return {
    report: report?.design === design ? report : null,
    balance(packId) {
      const balance = balancePack(design, packId);
      const pack = packById(balance.design, packId);
      if (!balance.fits) {
        const headline = `${pack.name} was not balanced.`;
        setReport({ design, headline, detail: tooLong(balance), caution: true });
        return;
      }
      const others = twistChanges(design, balance.design).filter((change) => change.pack !== pack);
      const othersWorse = others.some(({ worse }) => worse);
      const peaks = packTwist(pack, project.limitTurns).state === 'peaks';
      append(balance, {
        headline: balancedHeadline(balance.added, pack.name, peaks),
        detail: sideEffects(others),
        caution: othersWorse,
        ofOnePack: true,
        instead: othersWorse ? 'Balance all packs' : undefined,
      });
    },
    applyToAll(balance) {
      const swivels = design.packs.some((pack) => pack.onSwivels);
      const who = swivels ? 'Every pack not on swivels' : 'Every pack';
      const { text, over } = heightOf(weaveAhead(project, balance.design));
      append(balance, {
        headline: balancedHeadline(balance.added, who, over),
        detail: over ? `But ${text}` : '',
        caution: over,
        instead: over ? 'Reverse for me' : undefined,
      });
    },
    setPlan(way) {
      const changed = setReverseForMe(design, way);
      const { text, over } = heightOf(weaveAhead(project, changed));
      const headline = `Reverse for me is ${way === 'off' ? 'off' : 'on'}.`;
      apply(changed, { headline, detail: over ? text : '', caution: false, did: 'Reverse for me' });
    },
    dismiss: () => setReport(null),
  };
}
