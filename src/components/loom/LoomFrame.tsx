import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '@/shared/theme/tokens';
import type { LoomView } from '@/shared/weaving/weaveTypes';
import { IconButton } from '../ui/Button';
import { layout, useScreen } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { LoomControls, type Control } from './LoomControls';
import { LowPickHeading, PickHeading } from './PickHeading';

// Under this, as in split screen or on its side, the pick number moves up into the header.
const LOW_WINDOW = 520;

interface Props {
  bandName: string;
  heading: ComponentProps<typeof PickHeading>;
  view: LoomView;
  tools: Control[];
  main: Control;
  onView: (view: LoomView) => void;
  onMore?: () => void;
  onBack: () => void;
  children: ReactNode;
}

/** What weaving and unweaving share: the pick above, the buttons below, and the rest between. */
export function LoomFrame(props: Props): ReactElement {
  const { bandName, heading, view, tools, main, onView, onMore, onBack, children } = props;
  const low = useScreen().height < LOW_WINDOW;
  const actions = (
    <>
      <View style={styles.views}>
        <Segmented<LoomView>
          role="radio"
          small
          selected={view}
          onSelect={onView}
          options={[
            { value: 'card', title: 'By card' },
            { value: 'pack', title: 'By pack' },
          ]}
        />
      </View>
      {onMore && <IconButton icon="more" name="More" onPress={onMore} />}
    </>
  );
  return (
    <Screen
      title={low ? <LowPickHeading {...heading} /> : bandName}
      onBack={onBack}
      actions={actions}
    >
      <View style={[layout.fill, heading.unweaving && styles.unweaving]}>
        {!low && <PickHeading {...heading} />}
        {children}
        <LoomControls
          tools={tools}
          main={main}
          colour={heading.unweaving ? colours.unweaving : undefined}
          low={low}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { width: 124 },
  unweaving: { backgroundColor: colours.unweavingWash },
});
