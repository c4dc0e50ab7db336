import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  question: string;
  consequence: string;
  confirm: string;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactElement {
  const { question, consequence, confirm, onConfirm, children } = props;
  return (
    <Sheet
      cancelLast
      title={question}
      action={<Button kind="danger" title={confirm} onPress={onConfirm} />}
    >
      <Text>{consequence}</Text>
      {children}
    </Sheet>
  );
}
