import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { PictureCapture } from '@/components/band/PictureCapture';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { files } from '@/shared/platform/files';
import { shareFile, type FileKind } from '@/shared/store/shareActions';
import { colours } from '@/shared/theme/tokens';
import type { Band } from '@/shared/weaving/types';
import { useAppDispatch, useAppSelector } from '../storeHooks';

type Capture = { done: (png: string | undefined) => void };

const nextPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function ShareSheet({ band, onDone }: { band: Band; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const limit = useAppSelector((state) => state.settings.twistLimit);
  const [working, setWorking] = useState(false);
  const [capture, setCapture] = useState<Capture | null>(null);
  const closed = useRef(false);
  useEffect(() => {
    closed.current = false;
    return () => {
      closed.current = true;
    };
  }, []);

  const share = async (kind: FileKind): Promise<void> => {
    setWorking(true);
    await nextPaint();
    const picture = (): Promise<string | undefined> => new Promise((done) => setCapture({ done }));
    const make = kind === 'png' ? picture : () => pdfOf(band, limit);
    // Stays open meanwhile: iOS cannot show its share sheet over a modal that is closing.
    await dispatch(shareFile(band.name, kind, make, () => closed.current));
    if (!closed.current) onDone();
  };

  return (
    <Sheet title="Share">
      <Button title="PDF" disabled={working} onPress={() => share('pdf')} />
      <Button title="Picture" disabled={working} onPress={() => share('png')} />
      <View role="status" style={layout.row}>
        {working && <ActivityIndicator aria-hidden color={colours.ink} />}
        <Text preset="note" colour={colours.quiet} style={layout.fill}>
          {working ? 'Making the file…' : 'The PDF is for weaving from; the picture is one repeat.'}
        </Text>
        {capture && <PictureCapture design={band.design} onCaptured={capture.done} />}
      </View>
    </Sheet>
  );
}

/** The PDF writer is large, so it is loaded on first use and not at start-up. */
async function pdfOf(band: Band, limit: number): Promise<string> {
  const [{ makePdf }, font] = await Promise.all([
    import('@/shared/pdf/makePdf'),
    files.readAsset(NotoSans_400Regular),
  ]);
  return makePdf(band, limit, font);
}
