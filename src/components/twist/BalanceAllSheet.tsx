import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { BalancePlan } from '@/shared/weaving/balance';
import type { Project } from '@/shared/weaving/forecast';
import { borderPackIds } from '@/shared/weaving/plan';
import { clothOf } from '@/shared/weaving/stitches';
import { nextTwoReversals } from '@/shared/weaving/twistAhead';
import type { ReverseForMe } from '@/shared/weaving/types';
import type { Plan } from '@/shared/weaving/weaveTypes';
import { balanceChoices } from '@/shared/words/balanceChoices';
import { startPhrase } from '@/shared/words/balanceWords';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FlipBordersChoice } from './FlipBordersChoice';
import { pictureSpan, PlanPicture, pointersCaption } from './PlanPicture';

const PICTURE_SHARE = 0.25;

interface Props {
  project: Project;
  onBalance: (balance: BalancePlan) => void;
  onPlan: (way: ReverseForMe) => void;
}

export function BalanceAllSheet({ project, onBalance, onPlan }: Props): ReactElement {
  const { design } = project.band;
  const was = design.reverseForMe;
  const choices = useMemo(() => balanceChoices(project), [project]);
  const [chosenIndex, setChosenIndex] = useState(0);
  const [way, setWay] = useState<Plan['way']>(was === 'off' ? 'turning' : was);
  const { balance, weave, refusal } = choices[chosenIndex];
  const { loom, ahead } = weave;
  const start = startPhrase(weave);

  function picture(): ReactElement {
    if (!balance) {
      const reversals = nextTwoReversals(loom, ahead);
      const span = pictureSpan(ahead.pick, reversals);
      const caption = pointersCaption(ahead.pick, reversals);
      return (
        <PlanPicture
          key="plan"
          cloth={loom.cloth}
          {...span}
          share={PICTURE_SHARE}
          caption={caption}
        />
      );
    }
    const firstAdded = balance.needs - balance.added + 1;
    return (
      <PlanPicture
        cloth={clothOf(balance.design)}
        firstPick={1}
        picks={balance.needs}
        ticks={[firstAdded]}
        share={PICTURE_SHARE}
        caption={`The new picks go up from pick ${firstAdded}.`}
      />
    );
  }

  return (
    <Sheet
      title="Balance all packs"
      action={
        !balance && way === was ? (
          <Button title="Switch off Reverse for me" onPress={() => onPlan('off')} />
        ) : (
          <Button
            kind="primary"
            title="Apply"
            disabled={refusal !== undefined}
            onPress={() => (balance ? onBalance(balance) : onPlan(way))}
          />
        )
      }
    >
      {start !== '' && <Text preset="note">{start}</Text>}
      <View role="radiogroup" style={styles.choices}>
        {choices.map(({ title, detail, height }, index) => (
          <Choice
            key={title}
            role="radio"
            title={title}
            detail={detail}
            note={{ text: height.text, colour: height.over ? colours.danger : colours.ink }}
            checked={index === chosenIndex}
            onPress={() => setChosenIndex(index)}
          />
        ))}
      </View>
      {refusal === undefined ? (
        picture()
      ) : (
        <Text role="alert" colour={balance?.fits ? colours.ink : colours.danger}>
          {refusal}
        </Text>
      )}
      {!balance && borderPackIds(design).size > 0 && (
        <FlipBordersChoice way={way} onChange={setWay} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.s } });
