import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EntrySheet } from '@/components/ui/EntrySheet';
import { FailureDetails } from '@/components/ui/FailureDetails';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { readName } from '@/shared/input/names';
import { changeBand, deleteBand, duplicateBand } from '@/shared/store/bandActions';
import type { Thunk } from '@/shared/store/store';
import { LIMITS } from '@/shared/weaving/limits';
import { placeOnBand } from '@/shared/weaving/session';
import { useAppDispatch, useListedBand } from '../storeHooks';

const LOST_FOR_GOOD = {
  band: 'It cannot be brought back.',
  weave: 'So will its unreadable weave, which Undo cannot bring back.',
};

export function BandMenu({
  bandId,
  onClose,
}: {
  bandId: string;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { name, band, session, unreadable } = useListedBand(bandId);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const finishWith = (action: Thunk<unknown>): void => {
    onClose();
    dispatch(action);
  };
  const place = band && session ? `, with your place at pick ${placeOnBand(session, band)}` : '';
  const lost = unreadable ? ` ${LOST_FOR_GOOD[unreadable]}` : '';

  return (
    <Overlay onClose={onClose}>
      {step === 'menu' && (
        <Sheet title={name}>
          {unreadable && <FailureDetails />}
          <Button icon="edit" title="Rename" disabled={!band} onPress={() => setStep('rename')} />
          <Button
            icon="copy"
            title="Duplicate"
            disabled={!band}
            onPress={() => finishWith(duplicateBand(band!))}
          />
          <Button kind="danger" icon="trash" title="Delete" onPress={() => setStep('delete')} />
        </Sheet>
      )}
      {step === 'rename' && (
        <EntrySheet
          title="Rename band"
          label="Name"
          initial={name}
          read={(typed) => readName(typed, LIMITS.bandName)}
          confirm="Save"
          onConfirm={(renamed) => finishWith(changeBand(bandId, { name: renamed }))}
        />
      )}
      {step === 'delete' && (
        <ConfirmSheet
          question="Delete this band?"
          consequence={`“${name}” will be deleted${place}.${lost}`}
          confirm="Delete"
          onConfirm={() => finishWith(deleteBand(bandId))}
        />
      )}
    </Overlay>
  );
}
