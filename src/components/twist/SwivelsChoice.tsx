import type { ReactElement } from 'react';
import type { Pack } from '@/shared/weaving/types';
import { Choice } from '../ui/Choice';

interface Props {
  pack: Pack;
  onChange: (onSwivels: boolean) => void;
}

export function SwivelsChoice({ pack, onChange }: Props): ReactElement {
  return (
    <Choice
      role="switch"
      title="On swivels"
      detail="Its twist runs off by itself, so never flag it."
      checked={pack.onSwivels}
      onPress={() => onChange(!pack.onSwivels)}
    />
  );
}
