import type { ReactElement } from 'react';
import type { Plan } from '@/shared/weaving/weaveTypes';
import { Choice } from '../ui/Choice';

interface Props {
  way: Plan['way'];
  onChange: (way: Plan['way']) => void;
}

export function FlipBordersChoice({ way, onChange }: Props): ReactElement {
  return (
    <Choice
      role="switch"
      title="Flip the cards"
      detail="Borders are flipped instead, so their arrows keep one direction. The cloth is the same."
      checked={way === 'flipping'}
      onPress={() => onChange(way === 'flipping' ? 'turning' : 'flipping')}
    />
  );
}
