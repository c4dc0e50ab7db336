import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colours } from '@/shared/theme/tokens';
import { packTwist } from '@/shared/weaving/twist';
import type { Pack } from '@/shared/weaving/types';
import { cardsPhrase, counted, turnsPhrase } from '@/shared/words/counts';
import { ALREADY_BALANCED, loomForecast } from '@/shared/words/editorTwist';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ReverseBadge } from './ReverseBadge';
import { SwivelsChoice } from './SwivelsChoice';
import { TwistChart } from './TwistChart';

interface Props {
  pack: Pack;
  cards: number[];
  limit: number;
  totalPicks: number | null;
  onShowPick: (pick: number) => void;
  onBalance: () => void;
  onSwivels: (onSwivels: boolean) => void;
}

export function PackTwistSheet(props: Props): ReactElement {
  const { pack, cards, limit, totalPicks, onShowPick, onBalance, onSwivels } = props;
  const twist = packTwist(pack, limit);
  const { net, state, firstPickOver } = twist;
  const picks = pack.turns.length;
  const row = ((firstPickOver! - 1) % picks) + 1;
  return (
    <Sheet title={pack.name}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text preset="strong">{turnsPhrase(net)} after one repeat</Text>
          <Text preset="caption" colour={colours.quiet}>
            {cardsPhrase(cards)}
          </Text>
        </View>
        {state === 'reverse' && <ReverseBadge />}
      </View>
      <TwistChart pack={pack} twist={twist} limit={limit} />
      <Text>{loomForecast(twist, limit, totalPicks)}</Text>
      <View style={layout.row}>
        <Button kind="primary" title="Balance" disabled={net === 0} onPress={onBalance} />
        <Text preset="note" colour={colours.quiet} style={layout.fill}>
          {net === 0
            ? ALREADY_BALANCED
            : `Adds ${counted(Math.abs(net), `${net > 0 ? 'back' : 'forward'} pick`)} to the repeat.`}
        </Text>
      </View>
      {firstPickOver !== null && state !== 'swivels' && (
        <Button
          title={`Show pick ${firstPickOver}${firstPickOver > picks ? `, row ${row} of the table` : ''}`}
          onPress={() => onShowPick(row)}
        />
      )}
      <SwivelsChoice pack={pack} onChange={onSwivels} />
    </Sheet>
  );
}
