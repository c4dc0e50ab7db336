import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Sheet } from '../ui/Sheet';
import type { Control } from './LoomControls';
import { AS_I_SEE_IT } from './WovenBand';

interface Props {
  bandName: string;
  asSeen: boolean;
  onTurn: () => void;
  actions: Control[];
}

export function MoreSheet({ bandName, asSeen, onTurn, actions }: Props): ReactElement {
  return (
    <Sheet title={bandName}>
      {actions.map(({ title, onPress }) => (
        <Button key={title} title={title} onPress={onPress} />
      ))}
      <Choice
        role="switch"
        title={AS_I_SEE_IT}
        detail="The newest pick on top, and card 1 on the left."
        checked={asSeen}
        onPress={onTurn}
      />
    </Sheet>
  );
}
