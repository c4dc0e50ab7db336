import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { PictureCapture } from '@/components/band/PictureCapture';
import { TextCapture } from '@/components/band/TextCapture';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { nextPaint } from '@/components/ui/nextPaint';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TextToDraw } from '@/shared/drawing/textPicture';
import { bandFileText, inBase64 } from '@/shared/files/libraryFile';
import type { PdfTools } from '@/shared/pdf/makePdf';
import { files } from '@/shared/platform/files';
import { shareFile, type FileKind, type Pause } from '@/shared/store/shareActions';
import { colours } from '@/shared/theme/tokens';
import type { Project } from '@/shared/weaving/forecast';
import { useAppDispatch } from '../storeHooks';

type Capturing<Picture> = (
  done: (picture: Picture | Promise<Picture>) => void,
  key: number,
) => ReactElement;

interface Props {
  project: Project;
  onDone: () => void;
}

export function ShareSheet({ project, onDone }: Props): ReactElement {
  const { band } = project;
  const dispatch = useAppDispatch();
  const [working, setWorking] = useState(false);
  const [captures, setCaptures] = useState<ReactElement[]>([]);
  const closed = useRef(false);
  useEffect(() => {
    closed.current = false;
    return () => {
      closed.current = true;
    };
  }, []);

  /** Mounts an unseen view, and waits for the picture that it takes of itself. */
  const capture = <Picture,>(view: Capturing<Picture>): Promise<Picture> =>
    new Promise((done) => setCaptures((earlier) => [...earlier, view(done, earlier.length)]));
  const picture = (): Promise<string | undefined> =>
    capture((done, key) => <PictureCapture key={key} design={band.design} onCaptured={done} />);
  const drawText = (line: TextToDraw): Promise<string> =>
    capture((done, key) => <TextCapture key={key} line={line} onCaptured={done} />);
  const pdf = (pause: Pause): Promise<string> =>
    pdfOf(project, { pause, drawTexts: (texts) => Promise.all(texts.map(drawText)) });
  const makers = { pdf, png: picture, json: async () => inBase64(bandFileText(band)) };

  const share = async (kind: FileKind): Promise<void> => {
    setWorking(true);
    await nextPaint();
    // Stays open meanwhile: iOS cannot show its share sheet over a modal that is closing.
    await dispatch(shareFile(band.name, kind, makers[kind], () => closed.current));
    if (!closed.current) onDone();
  };

  return (
    <Sheet title="Share">
      <Button title="PDF" disabled={working} onPress={() => share('pdf')} />
      <Button title="Picture" disabled={working} onPress={() => share('png')} />
      <Button title="Band file" disabled={working} onPress={() => share('json')} />
      <View role="status" style={layout.row}>
        {working && <ActivityIndicator aria-hidden color={colours.ink} />}
        <Text preset="note" colour={colours.quiet} style={layout.fill}>
          {working
            ? 'Making the file…'
            : 'The PDF is for weaving from, and the picture is one repeat. A band file opens in Quarter Turn, without your weave.'}
        </Text>
        {captures}
      </View>
    </Sheet>
  );
}

/** The PDF writer is large, so it is loaded on first use and not at start-up. */
async function pdfOf(
  { band, limitTurns, session }: Project,
  tools: Omit<PdfTools, 'font'>,
): Promise<string> {
  const [{ makePdf }, font] = await Promise.all([
    import('@/shared/pdf/makePdf'),
    files.readAsset(NotoSans_400Regular),
  ]);
  return makePdf(band, limitTurns, { ...tools, font }, session);
}
