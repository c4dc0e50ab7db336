import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SavedField } from '@/components/ui/SavedField';
import { FormScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { readNumber } from '@/shared/input/numbers';
import { TAKE_UP_FIELD } from '@/shared/input/warpFields';
import { changeSettings } from '@/shared/store/settingsSlice';
import { colours, space } from '@/shared/theme/tokens';
import { LIMITS } from '@/shared/weaving/limits';
import type { Units } from '@/shared/weaving/types';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { Backup } from './Backup';

const TWIST_LIMIT = { ...LIMITS.twistLimit, whole: true, sizes: { turn: 1, turns: 1 } };

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  // A tab stays mounted, so its fields start afresh when it is left.
  const inFront = useIsFocused();
  return (
    <FormScreen title="Settings">
      <SavedField
        key={`limit ${inFront}`}
        label="Twist limit"
        unit="turns"
        hint="A pack is flagged once its twist passes this many full turns. A long warp takes more than a short one."
        inputMode="numeric"
        saved={settings.twistLimit}
        show={String}
        read={(typed) => readNumber(typed, TWIST_LIMIT)}
        onSave={(twistLimit) => dispatch(changeSettings({ twistLimit }))}
      />
      <View style={styles.group}>
        <Text preset="label">Units</Text>
        <Segmented<Units>
          role="radio"
          selected={settings.units}
          onSelect={(units) => dispatch(changeSettings({ units }))}
          options={[
            { value: 'cm', title: 'Centimetres' },
            { value: 'in', title: 'Inches' },
          ]}
        />
      </View>
      <SavedField
        key={`take-up ${inFront}`}
        label="Default take-up"
        unit={TAKE_UP_FIELD.unit}
        hint="New bands start with this. It is the warp that weaving and twisting use up."
        saved={settings.defaultTakeUp}
        show={TAKE_UP_FIELD.show}
        read={(typed) => TAKE_UP_FIELD.read(typed)!}
        onSave={(defaultTakeUp) => dispatch(changeSettings({ defaultTakeUp }))}
      />
      <Backup />
      <View style={styles.group}>
        <Text role="heading" preset="heading">
          About
        </Text>
        <Text preset="strong">Data stays on this phone.</Text>
        <Text preset="note" colour={colours.quiet}>
          Quarter Turn has no account and uses no network. Nothing leaves the phone unless you share
          a file. The phone’s own backup leaves your bands out, so they go if the app is removed.
        </Text>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
