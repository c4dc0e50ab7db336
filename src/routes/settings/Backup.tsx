import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { nextPaint } from '@/components/ui/nextPaint';
import { Note } from '@/components/ui/Note';
import { shieldRecentTap } from '@/components/ui/secondTap';
import { Text } from '@/components/ui/Text';
import { Working } from '@/components/ui/Working';
import { inBase64 } from '@/shared/files/libraryFile';
import { makeBackup, type FileReport } from '@/shared/store/fileActions';
import { shareFile } from '@/shared/store/shareActions';
import { colours } from '@/shared/theme/tokens';
import { backupName } from '@/shared/words/fileWords';
import { useAppDispatch } from '../storeHooks';

export function Backup(): ReactElement {
  const dispatch = useAppDispatch();
  const [working, setWorking] = useState(false);
  const [report, setReport] = useState<FileReport | null>(null);

  const backUp = async (): Promise<void> => {
    shieldRecentTap();
    setReport(null);
    setWorking(true);
    await nextPaint();
    // Gathered first, since a large library may need longer than sharing allows for a file.
    const backup = await dispatch(makeBackup());
    const make = async (): Promise<string> => inBase64(backup.text);
    const shared = await dispatch(shareFile(backupName(new Date()), 'json', make, () => false));
    if (shared) setReport(backup.report);
    setWorking(false);
  };

  return (
    <View style={layout.stack}>
      <Button icon="share" title="Back up everything" disabled={working} onPress={backUp} />
      {working && <Working text="Making the backup…" />}
      {report && <Note tall {...report} onDismiss={() => setReport(null)} />}
      <Text preset="note" colour={colours.quiet}>
        One file with every band, weave and setting. Keep it off this phone. To bring it back, use
        Open a file in Bands.
      </Text>
    </View>
  );
}
