import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureDetails } from '@/components/ui/FailureDetails';
import { Message } from '@/components/ui/Message';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { keepFailure } from '@/shared/failures/failureLog';
import { bytesToBase64 } from '@/shared/files/base64';
import { databaseFiles } from '@/shared/platform/databaseFiles';
import { files } from '@/shared/platform/files';
import { rescueNote } from '@/shared/platform/openRepository';
import { readLastKept, type DamagedFile } from '@/shared/storage/rescue';
import { colours, space } from '@/shared/theme/tokens';
import { FILE_NOT_MADE } from '@/shared/words/fileWords';
import { readableWords } from '@/shared/words/rescueWords';

const COPY = { name: 'Damaged bands.db', type: 'application/octet-stream' };

function ShareFailed(): ReactElement {
  useAnnouncement(FILE_NOT_MADE);
  return (
    <Text role="alert" preset="note" colour={colours.danger}>
      {FILE_NOT_MADE}
    </Text>
  );
}

function ShareCopy({ read }: { read: () => Promise<Uint8Array> }): ReactElement {
  const [step, setStep] = useState<'ready' | 'sharing' | 'failed'>('ready');
  const share = (): void => {
    setStep('sharing');
    read()
      .then((bytes) => files.share({ ...COPY, base64: bytesToBase64(bytes) }, () => false))
      .then(
        () => setStep('ready'),
        (error: unknown) => {
          keepFailure('Sharing the damaged file', error);
          setStep('failed');
        },
      );
  };
  return (
    <>
      <Button title="Share a copy of the file" disabled={step === 'sharing'} onPress={share} />
      {step === 'failed' && <ShareFailed />}
    </>
  );
}

interface Props {
  damage: DamagedFile;
  onChoose: (choice: () => Promise<void>) => void;
}

export function Damaged({ damage: { tallies, bytes, choices }, onChoose }: Props): ReactElement {
  const [step, setStep] = useState<'choosing' | 'asking' | 'working'>('choosing');
  const choose = (choice: () => Promise<void>): void => {
    setStep('working');
    onChoose(choice);
  };
  const readable = readableWords(tallies);
  return (
    <Message
      icon="caution"
      title="The file that holds your bands is damaged"
      text={`${readable} Whatever you choose, the damaged file is kept on this phone.`}
    >
      {step === 'working' ? (
        <Text role="status">Working…</Text>
      ) : (
        <View style={styles.choices}>
          {tallies.bands.whole > 0 && (
            <Button
              kind="primary"
              title="Rescue what can be read"
              onPress={() => choose(choices.rescue)}
            />
          )}
          <ShareCopy read={async () => bytes} />
          <Button title="Start afresh" onPress={() => setStep('asking')} />
        </View>
      )}
      <FailureDetails />
      {step === 'asking' && (
        <Overlay onClose={() => setStep('choosing')}>
          <ConfirmSheet
            question="Start with no bands?"
            consequence={`The damaged file is kept aside, but the app will not open it again. ${readable}`}
            confirm="Start afresh"
            onConfirm={() => choose(choices.startAfresh)}
          />
        </Overlay>
      )}
    </Message>
  );
}

/** Says once what a rescue brought back, and what it could not. */
export function RescueReport(): ReactElement | null {
  const [note, setNote] = useState(rescueNote.read);
  if (!note) return null;
  const close = (): void => {
    setNote('');
    rescueNote.clear();
  };
  return (
    <Overlay onClose={close}>
      <Sheet title="Rescued from a damaged file">
        {note.split('\n').map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        <Text colour={colours.quiet}>The damaged file is kept aside on this phone.</Text>
        <ShareCopy read={() => readLastKept(databaseFiles)} />
      </Sheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({ choices: { alignSelf: 'stretch', gap: space.m } });
