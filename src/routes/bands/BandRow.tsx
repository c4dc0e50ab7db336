import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { BandCard } from '@/components/band/BandCard';
import { IconButton } from '@/components/ui/Button';
import { loadBand } from '@/shared/store/bandActions';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Band } from '@/shared/weaving/types';
import { counted } from '@/shared/words/counts';
import { useStack } from '../navigation';
import { useAppDispatch, useListedBand } from '../storeHooks';

const DAY = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

function factsOf({ design, updatedAt }: Band): string[] {
  return [
    `${design.cards.length} cards · ${counted(picksPerRepeat(design), 'pick')}`,
    `Edited ${DAY.format(new Date(updatedAt))}`,
  ];
}

interface Props {
  bandId: string;
  onMenu: (bandId: string) => void;
}

export const BandRow = memo(function BandRow({ bandId, onMenu }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const { name, band, unreadable } = useListedBand(bandId);
  // A browser still sends a click at the end of a long press.
  const held = useRef(false);
  const longPress = useLongPressGesture({
    onBegin() {
      held.current = false;
    },
    onActivate() {
      held.current = true;
      onMenu(bandId);
    },
  });
  const open = async (): Promise<void> => {
    if (held.current) held.current = false;
    else if (await dispatch(loadBand(bandId))) stack.navigate('Editor', { bandId });
  };

  const waiting = unreadable ? ['This band could not be read. Tap to try again.'] : [];
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <BandCard
          design={band?.design}
          title={name}
          lines={band ? factsOf(band) : waiting}
          onPress={open}
          trailing={
            <IconButton icon="more" name={`Options for ${name}`} onPress={() => onMenu(bandId)} />
          }
        />
      </View>
    </GestureDetector>
  );
});
