import { useState, type ReactElement } from 'react';
import { OrderBar } from '@/components/grid/OrderBar';
import { TurningWorkspace } from '@/components/turning/TurningWorkspace';
import { BalanceAllSheet } from '@/components/twist/BalanceAllSheet';
import { BalanceNote } from '@/components/twist/BalanceNote';
import { PackTwistSheet } from '@/components/twist/PackTwistSheet';
import { TwistFooter } from '@/components/twist/TwistFooter';
import { Button } from '@/components/ui/Button';
import { useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import type { Focus } from '@/components/ui/useScrollWindow';
import { editDesign, undo, type Edit } from '@/shared/store/editActions';
import { packsToBalance } from '@/shared/weaving/balance';
import { setOnSwivels } from '@/shared/weaving/packEdits';
import { addPick, deletePick, flipTurn, insertPick, movePick } from '@/shared/weaving/pickEdits';
import { totalPicksOf } from '@/shared/weaving/session';
import { cardNumbersOf, picksPerRepeat } from '@/shared/weaving/turns';
import { packTwist } from '@/shared/weaving/twist';
import type { Band } from '@/shared/weaving/types';
import { useAppDispatch } from '../storeHooks';
import { useBalancing } from './useBalancing';

const TALL_SCREEN = 760;

interface Props {
  band: Band;
  limit: number;
  pick: Focus;
  /** The pack that Undo or Redo has just changed. */
  shownPack?: Focus;
  onPick: (pick: Focus) => void;
}

export function TurningView({ band, limit, pick, shownPack, onPick }: Props): ReactElement {
  const { design } = band;
  const dispatch = useAppDispatch();
  const tall = useScreen().height >= TALL_SCREEN;
  const picks = picksPerRepeat(design);
  const totalPicks = totalPicksOf(band);
  const [sheet, setSheet] = useState<{ packId: string } | 'balanceAll' | null>(null);
  // Opens on the first flagged pack, which may be far down a list of thirty.
  const [column, setColumn] = useState<Focus>(() => ({
    index: Math.max(
      0,
      design.packs.findIndex((pack) => packTwist(pack, limit).state === 'reverse'),
    ),
  }));
  const [lastShown, setLastShown] = useState<Focus>();
  if (shownPack && shownPack !== lastShown) {
    setLastShown(shownPack);
    setColumn(shownPack);
  }
  const { report, balance, applyToAll, dismiss } = useBalancing(band, (index, through) => {
    setSheet(null);
    onPick({ index, through });
  });

  const edit = (change: Edit, thenSelect?: number): void => {
    const done = dispatch(editDesign(band.id, change));
    if (done && thenSelect !== undefined) onPick({ index: thenSelect });
  };
  const move = (from: number, to: number): void => edit((old) => movePick(old, from, to), to);
  const add = (): void => {
    const longer = dispatch(editDesign(band.id, addPick));
    if (longer) onPick({ index: picksPerRepeat(longer) - 1 });
  };
  const showPack = (packId: string): void =>
    setColumn({ index: design.packs.findIndex(({ id }) => id === packId) });
  const balanceAndShow = (packId: string): void => {
    setSheet(null);
    showPack(packId);
    balance(packId);
  };
  const opened = design.packs.find(({ id }) => typeof sheet === 'object' && id === sheet?.packId);

  return (
    <>
      <TurningWorkspace
        design={design}
        limit={limit}
        selected={pick}
        column={column}
        addedFrom={report?.addedFrom}
        onSelect={(index) => onPick({ index })}
        onMove={move}
        onFlip={(at, index) => {
          edit((old) => flipTurn(old, at, index), at);
          setColumn({ index });
        }}
      />
      {report && (
        <BalanceNote
          report={report}
          onUndo={() => dispatch(undo(band.id))}
          onBalanceAll={() => {
            dispatch(undo(band.id));
            setSheet('balanceAll');
          }}
          onDismiss={dismiss}
        />
      )}
      <OrderBar
        noun="pick"
        selected={pick.index}
        count={picks}
        onInsert={() => edit((old) => insertPick(old, pick.index), pick.index + 1)}
        onDelete={() => edit((old) => deletePick(old, pick.index))}
        onMove={move}
      >
        <Button icon="plus" title="Add pick" onPress={add} />
      </OrderBar>
      <TwistFooter
        packs={design.packs}
        limit={limit}
        totalPicks={totalPicks}
        rows={tall ? 2.5 : report ? 1 : design.packs.length === 2 ? 2 : 1.5}
        focus={column}
        canBalanceAll={packsToBalance(design).length > 0}
        onFocus={(index) => setColumn({ index })}
        onOpen={(packId) => setSheet({ packId })}
        onBalance={balanceAndShow}
        onBalanceAll={() => setSheet('balanceAll')}
      />
      {sheet && (
        <Overlay onClose={() => setSheet(null)}>
          {opened ? (
            <PackTwistSheet
              pack={opened}
              cards={cardNumbersOf(design, opened.id)}
              limit={limit}
              totalPicks={totalPicks}
              onShowPick={(number) => {
                setSheet(null);
                showPack(opened.id);
                onPick({ index: number - 1, through: number + 2 });
              }}
              onBalance={() => balanceAndShow(opened.id)}
              onSwivels={(on) => edit((old) => setOnSwivels(old, opened.id, on))}
            />
          ) : (
            <BalanceAllSheet design={design} onApply={applyToAll} />
          )}
        </Overlay>
      )}
    </>
  );
}
