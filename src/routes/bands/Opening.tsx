import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { nextPaint } from '@/components/ui/nextPaint';
import { Note } from '@/components/ui/Note';
import { shieldRecentTap } from '@/components/ui/secondTap';
import { Working } from '@/components/ui/Working';
import { pickFile } from '@/shared/platform/filePicker';
import { openFile, type FileReport } from '@/shared/store/fileActions';
import { offerUndo } from '@/shared/store/noticesSlice';
import { changeSettings } from '@/shared/store/settingsSlice';
import { space } from '@/shared/theme/tokens';
import type { Settings } from '@/shared/weaving/types';
import { useAppDispatch, useAppSelector } from '../storeHooks';

interface Opening {
  working: boolean;
  report: FileReport | null;
  start: () => Promise<void>;
  dismiss: () => void;
}

export function useOpening(): Opening {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<FileReport | 'working' | null>(null);
  return {
    working: state === 'working',
    report: state === 'working' ? null : state,
    async start() {
      // Android would open a second picker over the first.
      shieldRecentTap();
      const file = await pickFile();
      if (!file) return;
      setState('working');
      await nextPaint();
      setState(await dispatch(openFile(file)));
    },
    dismiss: () => setState(null),
  };
}

/** In the screen and not in a sheet: iOS cannot open a modal while its picker is closing. */
export function OpeningNote({ opening }: { opening: Opening }): ReactElement | null {
  const { working, report, dismiss } = opening;
  const dispatch = useAppDispatch();
  const ownSettings = useAppSelector((state) => report && state.settings);
  if (!working && !report) return null;
  const offered = report?.settingsOnOffer;
  const adopt = (settings: Settings): void => {
    dismiss();
    dispatch(changeSettings(settings));
    dispatch(offerUndo('The backup’s settings are in use.', changeSettings(ownSettings!)));
  };
  return (
    <View style={styles.place}>
      {report ? (
        <Note tall {...report} onDismiss={dismiss}>
          {offered && <Button title="Use the backup’s settings" onPress={() => adopt(offered)} />}
        </Note>
      ) : (
        <Working text="Opening the file…" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { maxHeight: '45%', paddingHorizontal: space.l, paddingBottom: space.s },
});
