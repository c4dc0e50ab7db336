import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TurningChart } from '@/components/chart/TurningChart';
import { Primer } from '@/components/turning/Primer';
import { TurningWorkspace } from '@/components/turning/TurningWorkspace';
import { ViewSwitch } from '@/components/turning/ViewSwitch';
import { BalanceAllSheet } from '@/components/twist/BalanceAllSheet';
import { BalanceNote } from '@/components/twist/BalanceNote';
import { TwistFooter } from '@/components/twist/TwistFooter';
import { layout, useHeight, useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import type { Focus } from '@/components/ui/useScrollWindow';
import type { Painting } from '@/shared/drawing/turnChart';
import { editDesign, undo, type Edit } from '@/shared/store/editActions';
import { newId } from '@/shared/store/ids';
import { setTurns } from '@/shared/weaving/cardTurns';
import { isRed, type Forecast, type Project } from '@/shared/weaving/forecast';
import { setOnSwivels } from '@/shared/weaving/packEdits';
import { flipTurn, movePick } from '@/shared/weaving/pickEdits';
import { runBetween } from '@/shared/weaving/runs';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { ReverseForMe } from '@/shared/weaving/types';
import { useAppDispatch } from '../storeHooks';
import { PackInEditor } from './PackInEditor';
import { PickTools } from './PickTools';
import { useBalancing } from './useBalancing';
import { useRunSelection } from './useRunSelection';
import type { TurningPlace } from './useTurningPlace';

interface Props {
  project: Project;
  forecast: Forecast;
  place: TurningPlace;
  /** The pack that Undo or Redo has just changed. */
  shownPack?: Focus;
}

export function TurningView({ project, forecast, place, shownPack }: Props): ReactElement {
  const { byCard, pick, setPick: onPick } = place;
  const { band } = project;
  const { design } = band;
  const dispatch = useAppDispatch();
  const [height, onLayout] = useHeight(useScreen().height * 0.85);
  const picks = picksPerRepeat(design);
  const selection = useRunSelection(picks);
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
  const paint = (painting: Painting, pickIndex: number, cardIndex: number): void => {
    const done = dispatch(
      editDesign(band.id, (old) => setTurns(old, painting, painting.turn, newId)),
    );
    if (!done) return;
    onPick({ index: pickIndex });
    place.setCard({ index: cardIndex });
    setColumn({ index: done.packs.findIndex(({ id }) => id === done.cards[cardIndex].packId) });
  };
  const indexOf = (packId: string): number => design.packs.findIndex(({ id }) => id === packId);
  const showPack = (packId: string): void => {
    setColumn({ index: indexOf(packId) });
    place.setCard({ index: design.cards.findIndex((card) => card.packId === packId) });
  };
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

  const inBothViews = {
    design,
    forecast,
    pick,
    selected: selection.run ?? runBetween(pick.index, pick.index),
    addedFrom: report?.addedFrom,
    viewSwitch: <ViewSwitch byCard={byCard} onChange={place.setByCard} />,
    below: picks === 1 && <Primer />,
    onSelect(index: number): void {
      selection.tapEnd(index);
      onPick({ index });
    },
  };

  return (
    <View onLayout={onLayout} style={layout.fill}>
      {byCard ? (
        <TurningChart
          {...inBothViews}
          card={place.card}
          zoom={place.zoom}
          onZoom={place.setZoom}
          onPaint={paint}
        />
      ) : (
        <TurningWorkspace
          {...inBothViews}
          room={height}
          crowded={report !== null}
          column={column}
          onMove={move}
          onFlip={(at, index) => {
            edit((old) => flipTurn(old, at, index), at);
            setColumn({ index });
          }}
        />
      )}
      {report && (
        <BalanceNote
          report={report}
          onUndo={() => dispatch(undo(band.id))}
          onInstead={takeBackAndChoose}
          onDismiss={dismiss}
        />
      )}
      <PickTools
        band={band}
        pickIndex={pick.index}
        upward={byCard}
        selection={selection}
        onPick={onPick}
        onMove={move}
      />
      <TwistFooter
        design={design}
        forecast={forecast}
        onLoom={project.session !== undefined}
        room={height}
        crowded={report !== null}
        focus={column}
        onFocus={(index) => showPack(design.packs[index].id)}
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
