import { useState } from 'react';
import { editDesign } from '@/shared/store/editActions';
import { balancePack, twistChanges, type BalancePlan } from '@/shared/weaving/balance';
import { packById } from '@/shared/weaving/turns';
import type { Band, Design } from '@/shared/weaving/types';
import { balancedHeadline, sideEffects, tooLong } from '@/shared/words/editorTwist';
import { useAppDispatch } from '../storeHooks';

export interface BalanceReport {
  /** The report holds only while this is still the design. */
  design: Design;
  headline: string;
  detail: string;
  /** Index of the first added pick. Absent if the balance was refused. */
  addedFrom?: number;
  othersWorse: boolean;
}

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
  const [report, setReport] = useState<BalanceReport | null>(null);

  const apply = (plan: BalancePlan, told: Omit<BalanceReport, 'design'>): void => {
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
