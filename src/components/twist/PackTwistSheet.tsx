import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { isRed, type Forecast, type Project } from '@/shared/weaving/forecast';
import { cardNumbersOf, rowOfPick } from '@/shared/weaving/turns';
import { packBalanceWords, planChoice } from '@/shared/words/balanceChoices';
import type { Height } from '@/shared/words/balanceWords';
import { cardsPhrase, turnsPhrase } from '@/shared/words/counts';
import { loomForecast } from '@/shared/words/editorTwist';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ReverseBadge } from './ReverseBadge';
import { SwivelsChoice } from './SwivelsChoice';
import { TwistChart } from './TwistChart';

export interface PackTwistProps {
  project: Project;
  forecast: Forecast;
  packIndex: number;
  onShowRow: (row: number) => void;
  onBalance: () => void;
  onSwivels: (onSwivels: boolean) => void;
}

export function PackTwistSheet(props: PackTwistProps & { onTryPlan: () => void }): ReactElement {
  const { project, forecast, packIndex, onShowRow, onBalance, onSwivels, onTryPlan } = props;
  const { pack, net, overAt } = forecast.packs[packIndex];
  const plan = useMemo(() => planChoice(project), [project]);
  const balance = useMemo(() => packBalanceWords(project, pack), [project, pack]);
  const row = rowOfPick(overAt ?? 1, pack.turns.length);
  return (
    <Sheet title={pack.name}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text preset="strong">{turnsPhrase(net)} after one repeat</Text>
          <Text preset="caption" colour={colours.quiet}>
            {cardsPhrase(cardNumbersOf(project.band.design, pack.id))}
          </Text>
        </View>
        {isRed(forecast.packs[packIndex]) && <ReverseBadge />}
      </View>
      <TwistChart forecast={forecast} packIndex={packIndex} />
      <Text preset="note">{loomForecast(forecast, packIndex)}</Text>
      <View style={styles.remedy}>
        <Button
          kind={overAt !== null && !forecast.planned ? 'primary' : 'outlined'}
          title="Reverse for me"
          onPress={onTryPlan}
        />
        <Outcome detail={plan.detail} height={plan.height} />
      </View>
      <View style={styles.remedy}>
        {balance.harm && (
          <Text preset="caption" colour={colours.caution}>
            {balance.harm}
          </Text>
        )}
        <Button title="Balance" disabled={net === 0} onPress={onBalance} />
        <Outcome detail={balance.detail} height={balance.height} />
      </View>
      {overAt !== null && (
        <Button
          title={`Show pick ${overAt}${overAt > row ? `, row ${row} of the table` : ''}`}
          onPress={() => onShowRow(row)}
        />
      )}
      <SwivelsChoice pack={pack} onChange={onSwivels} />
    </Sheet>
  );
}

function Outcome({ detail, height }: { detail: string; height?: Height }): ReactElement {
  return (
    <Text preset="caption" colour={colours.quiet}>
      {detail}
      {height && (
        <Text
          preset="caption"
          colour={height.over ? colours.danger : colours.ink}
        >{` ${height.text}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ remedy: { gap: space.xs } });
