import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  question: string;
  consequence: string;
  confirm: string;
  onConfirm: () => void;
}

export function ConfirmSheet({ question, consequence, confirm, onConfirm }: Props): ReactElement {
  return (
    <Sheet
      cancelLast
      title={question}
      action={<Button kind="danger" title={confirm} onPress={onConfirm} />}
    >
      <Text>{consequence}</Text>
    </Sheet>
  );
}
