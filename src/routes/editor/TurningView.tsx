import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OrderBar } from '@/components/grid/OrderBar';
import { TurningWorkspace } from '@/components/turning/TurningWorkspace';
import { BalanceAllSheet } from '@/components/twist/BalanceAllSheet';
import { BalanceNote } from '@/components/twist/BalanceNote';
import { TwistFooter } from '@/components/twist/TwistFooter';
import { Button } from '@/components/ui/Button';
import { layout, useHeight, useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import type { Focus } from '@/components/ui/useScrollWindow';
import { editDesign, undo, type Edit } from '@/shared/store/editActions';
import { isRed, type Forecast, type Project } from '@/shared/weaving/forecast';
import { setOnSwivels } from '@/shared/weaving/packEdits';
import { addPick, deletePick, flipTurn, insertPick, movePick } from '@/shared/weaving/pickEdits';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { ReverseForMe } from '@/shared/weaving/types';
import { useAppDispatch } from '../storeHooks';
import { PackInEditor } from './PackInEditor';
import { useBalancing } from './useBalancing';

interface Props {
  project: Project;
  forecast: Forecast;
  pick: Focus;
  /** The pack that Undo or Redo has just changed. */
  shownPack?: Focus;
  onPick: (pick: Focus) => void;
}

export function TurningView({ project, forecast, pick, shownPack, onPick }: Props): ReactElement {
  const { band } = project;
  const { design } = band;
  const dispatch = useAppDispatch();
  const [height, onLayout] = useHeight(useScreen().height * 0.85);
  const picks = picksPerRepeat(design);
  const [sheet, setSheet] = useState<{ packId: string } | 'balanceAll' | null>(null);
  // Opens on the pack that most needs attention, which may be far down a list of thirty.
  const [column, setColumn] = useState<Focus>(() => {
    const { packs, passing } = forecast;
    return { index: Math.max(0, packs.indexOf(passing.find(isRed) ?? passing[0])) };
  });
  const [lastShown, setLastShown] = useState<Focus>();
  if (shownPack && shownPack !== lastShown) {
    setLastShown(shownPack);
    setColumn(shownPack);
  }
  const { report, balance, applyToAll, setPlan, dismiss } = useBalancing(
    project,
    (index, through) => {
      setSheet(null);
      onPick({ index, through });
    },
  );

  const edit = (change: Edit, thenSelect?: number): void => {
    const done = dispatch(editDesign(band.id, change));
    if (done && thenSelect !== undefined) onPick({ index: thenSelect });
  };
  const move = (from: number, to: number): void => edit((old) => movePick(old, from, to), to);
  const add = (): void => {
    const longer = dispatch(editDesign(band.id, addPick));
    if (longer) onPick({ index: picksPerRepeat(longer) - 1 });
  };
  const indexOf = (packId: string): number => design.packs.findIndex(({ id }) => id === packId);
  const showPack = (packId: string): void => setColumn({ index: indexOf(packId) });
  const balanceAndShow = (packId: string): void => {
    setSheet(null);
    showPack(packId);
    balance(packId);
  };
  const plan = (way: ReverseForMe): void => {
    setSheet(null);
    setPlan(way);
  };
  const takeBackAndChoose = (): void => {
    dispatch(undo(band.id));
    setSheet('balanceAll');
  };

  return (
    <View onLayout={onLayout} style={layout.fill}>
      <TurningWorkspace
        room={height}
        design={design}
        forecast={forecast}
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
          onInstead={takeBackAndChoose}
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
        design={design}
        forecast={forecast}
        onLoom={project.session !== undefined}
        room={height}
        crowded={report !== null}
        focus={column}
        onFocus={(index) => setColumn({ index })}
        onOpen={(packId) => setSheet({ packId })}
        onBalance={balanceAndShow}
        onBalanceAll={() => (report?.ofOnePack ? takeBackAndChoose() : setSheet('balanceAll'))}
      />
      {sheet && (
        <Overlay onClose={() => setSheet(null)}>
          {sheet === 'balanceAll' ? (
            <BalanceAllSheet project={project} onBalance={applyToAll} onPlan={plan} />
          ) : (
            <PackInEditor
              project={project}
              forecast={forecast}
              packIndex={indexOf(sheet.packId)}
              onShowRow={(row) => {
                setSheet(null);
                showPack(sheet.packId);
                onPick({ index: row - 1, through: row + 2 });
              }}
              onBalance={() => balanceAndShow(sheet.packId)}
              onPlan={plan}
              onSwivels={(on) => edit((old) => setOnSwivels(old, sheet.packId, on))}
            />
          )}
        </Overlay>
      )}
    </View>
  );
}
