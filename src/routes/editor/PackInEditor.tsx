import { useState, type ReactElement } from 'react';
import { PlanSheet } from '@/components/loom/PlanSheet';
import { PackTwistSheet, type PackTwistProps } from '@/components/twist/PackTwistSheet';
import { weaveAhead } from '@/shared/weaving/forecast';
import { borderPackIds, setReverseForMe } from '@/shared/weaving/plan';
import { nextTwoReversals } from '@/shared/weaving/twistAhead';
import type { ReverseForMe } from '@/shared/weaving/types';
import { planSummary } from '@/shared/words/balanceWords';

interface Props extends PackTwistProps {
  onPlan: (way: ReverseForMe) => void;
}

/** A pack's twist, and the trial of Reverse for me that it leads to. */
export function PackInEditor({ onPlan, ...sheet }: Props): ReactElement {
  const { design } = sheet.project.band;
  const was = design.reverseForMe;
  const [trying, setTrying] = useState<ReverseForMe | null>(null);
  if (!trying) {
    return (
      <PackTwistSheet {...sheet} onTryPlan={() => setTrying(was === 'off' ? 'turning' : was)} />
    );
  }
  const weave = weaveAhead(sheet.project, setReverseForMe(design, trying));
  const { loom, ahead } = weave;
  return (
    <PlanSheet
      was={was}
      chosen={trying}
      hasBorders={borderPackIds(design).size > 0}
      summary={planSummary(weave)}
      cloth={loom.cloth}
      pick={ahead.pick}
      reversals={nextTwoReversals(loom, ahead)}
      onChoose={setTrying}
      onApply={() => onPlan(trying)}
      onCancel={() => setTrying(null)}
    />
  );
}
