import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SavedField } from '@/components/ui/SavedField';
import { FormScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { YarnTable } from '@/components/palette/YarnTable';
import { warpFields } from '@/shared/input/warpFields';
import { changeBand } from '@/shared/store/bandActions';
import { colours, space } from '@/shared/theme/tokens';
import { totalPicksOf } from '@/shared/weaving/session';
import { picksPerRepeat } from '@/shared/weaving/turns';
import { warpSlip } from '@/shared/weaving/warp';
import { counted } from '@/shared/words/counts';
import { overrunNote } from '@/shared/words/warpWords';
import type { ScreenProps } from '../navigation';
import { useAppDispatch, useAppSelector, useBand } from '../storeHooks';

export function WarpSlipScreen({ route, navigation }: ScreenProps<'WarpSlip'>): ReactElement {
  const dispatch = useAppDispatch();
  const band = useBand(route.params.bandId);
  const units = useAppSelector((state) => state.settings.units);
  const slip = warpSlip(band.design, band.warp, units);
  const session = useAppSelector(({ library }) => library.sessions[band.id]);
  const total = totalPicksOf(band, session);
  const overrun = total === null ? null : overrunNote(band.warp, total, units);

  return (
    <FormScreen title="Warp slip" onBack={navigation.goBack}>
      <View style={styles.fields}>
        {warpFields(units).map(({ key, ...field }, index) => (
          <View key={key} style={index === 0 ? styles.whole : styles.half}>
            <SavedField
              {...field}
              saved={band.warp[key]}
              onSave={(value) =>
                dispatch(changeBand(band.id, { warp: { ...band.warp, [key]: value } }))
              }
            />
          </View>
        ))}
      </View>
      {slip && total !== null ? (
        <>
          {overrun && <Text preset="note">{overrun}</Text>}
          <YarnTable slip={slip} units={units} />
          <Text preset="note" colour={colours.quiet}>
            The band takes {counted(total, 'pick')}, which is{' '}
            {counted(total / picksPerRepeat(band.design), 'repeat')}.
          </Text>
        </>
      ) : (
        <Text colour={colours.quiet}>
          Enter a length to see the yarn to cut. Until then the weave is open-ended.
        </Text>
      )}
      <Button
        icon="card"
        title="Thread the cards"
        onPress={() => navigation.navigate('ThreadCards', route.params)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
