import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import {
  balanceInFewestPicks,
  balanceKeepingPattern,
  onlyBordersNeedBalance,
  type BalancePlan,
} from '@/shared/weaving/balance';
import { clamp } from '@/shared/weaving/lists';
import { clothOf } from '@/shared/weaving/stitches';
import type { Design } from '@/shared/weaving/types';
import { counted } from '@/shared/words/counts';
import { tooLong } from '@/shared/words/editorTwist';
import { BandScroll } from '../band/BandScroll';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { layout, useScreen } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  design: Design;
  onApply: (plan: BalancePlan) => void;
}

export function BalanceAllSheet({ design, onApply }: Props): ReactElement {
  const { width, height } = useScreen();
  const [keep, setKeep] = useState(true);
  const keeping = balanceKeepingPattern(design);
  const fewest = balanceInFewestPicks(design);
  const plan = keep ? keeping : fewest;
  const firstAdded = plan.needs - plan.added + 1;
  const effect = onlyBordersNeedBalance(design)
    ? 'Only one-colour cards turn back, so the colours stay the same.'
    : 'Weaves the repeat backwards, which mirrors the motif.';

  return (
    <Sheet
      title="Balance all packs"
      action={
        <Button kind="primary" title="Apply" disabled={!plan.fits} onPress={() => onApply(plan)} />
      }
    >
      <View role="radiogroup" style={layout.stack}>
        <Choice
          role="radio"
          title="Keep the pattern"
          detail={`Adds ${counted(keeping.added, 'pick')}. ${effect}`}
          checked={keep}
          onPress={() => setKeep(true)}
        />
        <Choice
          role="radio"
          title="Fewest picks"
          detail={`Adds ${counted(fewest.added, 'pick')}. The motif may break in them.`}
          checked={!keep}
          onPress={() => setKeep(false)}
        />
      </View>
      {plan.fits ? (
        <View style={layout.panel}>
          <BandScroll
            cloth={clothOf(plan.design)}
            picks={plan.needs}
            width={width - 2 * space.l - 2}
            height={clamp(height - 400, 160, 380)}
            ticks={[firstAdded]}
          />
          <Text preset="caption" colour={colours.quiet} style={layout.centredText}>
            The new picks go up from pick {firstAdded}.
          </Text>
        </View>
      ) : (
        <Text role="alert" colour={colours.danger}>
          {tooLong(plan, keep && fewest.fits)}
        </Text>
      )}
    </Sheet>
  );
}
