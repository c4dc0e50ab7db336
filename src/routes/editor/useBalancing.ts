import { useState } from 'react';
import type { BalanceReport } from '@/components/twist/BalanceNote';
import { editDesign } from '@/shared/store/editActions';
import { balancePack, twistChanges, type BalancePlan } from '@/shared/weaving/balance';
import { packById } from '@/shared/weaving/turns';
import type { Band, Design } from '@/shared/weaving/types';
import { balancedHeadline, sideEffects, tooLong } from '@/shared/words/editorTwist';
import { useAppDispatch } from '../storeHooks';

interface Balancing {
  report: BalanceReport | null;
  balance: (packId: string) => void;
  applyToAll: (plan: BalancePlan) => void;
  dismiss: () => void;
}

export function useBalancing(
  { id, design }: Band,
  onAdded: (first: number, last: number) => void,
): Balancing {
  const dispatch = useAppDispatch();
  // A report holds only while the design is still the one that it speaks of.
  const [report, setReport] = useState<(BalanceReport & { design: Design }) | null>(null);

  const apply = (plan: BalancePlan, told: BalanceReport): void => {
    const addedFrom = plan.needs - plan.added;
    dispatch(editDesign(id, () => plan.design));
    setReport({ ...told, design: plan.design, addedFrom });
    onAdded(addedFrom, plan.needs - 1);
  };

  return {
    report: report?.design === design ? report : null,
    balance(packId) {
      const plan = balancePack(design, packId);
      const { name } = packById(design, packId);
      if (!plan.fits) {
        const headline = `${name} was not balanced.`;
        setReport({ design, headline, detail: tooLong(plan), othersWorse: false });
        return;
      }
      const others = twistChanges(design, plan.design).filter(({ pack }) => pack.id !== packId);
      apply(plan, {
        headline: balancedHeadline(plan.added, name),
        detail: sideEffects(others),
        othersWorse: others.some(({ worse }) => worse),
      });
    },
    applyToAll(plan) {
      const swivels = design.packs.some((pack) => pack.onSwivels);
      const who = swivels ? 'Every pack not on swivels' : 'Every pack';
      apply(plan, { headline: balancedHeadline(plan.added, who), detail: '', othersWorse: false });
    },
    dismiss: () => setReport(null),
  };
}
