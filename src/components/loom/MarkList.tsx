import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Design } from '@/shared/weaving/types';
import type { Mark } from '@/shared/weaving/weaveTypes';
import { markPhrase } from '@/shared/words/loomWords';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const PAGE = 20;

export interface Marks {
  marks: Mark[];
  design: Design;
  onRemoveMark: (markIndex: number, phrase: string) => void;
}

/** The weave's reversals, flips and untwists, newest first. */
export function MarkList({ marks, design, onRemoveMark }: Marks): ReactElement | null {
  const [shown, setShown] = useState(PAGE);
  if (marks.length === 0) return null;
  const first = Math.max(0, marks.length - shown);
  const rows = marks.slice(first).map((mark, index) => {
    const phrase = markPhrase(mark, design);
    return (
      <View key={first + index} style={layout.row}>
        <Text preset="note" style={layout.fill}>
          {phrase}
        </Text>
        <IconButton
          icon="trash"
          name={`Remove ${phrase}`}
          onPress={() => onRemoveMark(first + index, phrase)}
        />
      </View>
    );
  });
  return (
    <View>
      <Text role="heading" preset="label">
        Done at the loom
      </Text>
      {rows.reverse()}
      {first > 0 && <Button title="Show earlier ones" onPress={() => setShown(shown * 2)} />}
    </View>
  );
}
