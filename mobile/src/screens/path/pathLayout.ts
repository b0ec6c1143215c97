import { getStageNumber, WEEKS_PER_STAGE, type StageNumber } from '@faseela/domain';
import type { WeekProgress } from '../../api/generated';
import { findWeek, type Programme } from '../../utils/programme';

const BASE_ROW_HEIGHT = 104;
/** The furthest distance of a node from the centre, as a share of the window's width. */
const AMPLITUDE_RATIO = 0.23;
const STRAIGHT_PATH_X = 64;

export interface StageRowData {
  kind: 'stage';
  stageNumber: StageNumber;
  closedWeekCount: number;
}

export interface WeekRowData {
  kind: 'week';
  weekNumber: number;
  /** Null for a week that is not published. */
  title: string | null;
  state: WeekProgress['state'];
  daysFinished: number;
}

export type PathRowData = StageRowData | WeekRowData;

export function listPathRows({
  path,
  content,
  openWeek,
  closedWeekCount,
}: Programme): PathRowData[] {
  return path.weeks.flatMap(({ weekNumber, state, daysFinished }): PathRowData[] => {
    const weekRow: WeekRowData = {
      kind: 'week',
      weekNumber,
      state,
      title: findWeek(content, weekNumber)?.title ?? null,
      daysFinished: state === 'open' && openWeek ? openWeek.daysFinished : daysFinished,
    };
    if (weekNumber % WEEKS_PER_STAGE !== 1) {
      return [weekRow];
    }
    const closedInStage = Math.min(Math.max(closedWeekCount - weekNumber + 1, 0), WEEKS_PER_STAGE);
    return [
      { kind: 'stage', stageNumber: getStageNumber(weekNumber), closedWeekCount: closedInStage },
      weekRow,
    ];
  });
}

/** Every row has this height, so the list can open at any week without measuring the others. */
export function calculateRowHeight(fontScale: number): number {
  return Math.round(BASE_ROW_HEIGHT * Math.min(Math.max(fontScale, 1), 2));
}

/**
 * The path is one sine period per stage, or a line along the left edge if `isStraight`.
 * `weekPosition` may lie between two week numbers.
 */
export function calculatePathX(
  weekPosition: number,
  windowWidth: number,
  isStraight: boolean,
): number {
  const angle = ((weekPosition - 0.5) / WEEKS_PER_STAGE) * 2 * Math.PI;
  return isStraight ? STRAIGHT_PATH_X : windowWidth * (0.5 - AMPLITUDE_RATIO * Math.sin(angle));
}

/** Starts at the stage card when `weekNumber` is visible from there, and else centres that week. */
export function findInitialRowIndex(
  rows: readonly PathRowData[],
  weekNumber: number,
  visibleRowCount: number,
): number {
  const weekIndex = rows.findIndex(row => row.kind === 'week' && row.weekNumber === weekNumber);
  const stageIndex = rows.findIndex(
    row => row.kind === 'stage' && row.stageNumber === getStageNumber(weekNumber),
  );
  const rowIndex =
    weekIndex - stageIndex < visibleRowCount
      ? stageIndex
      : weekIndex - Math.floor(visibleRowCount / 2);
  return Math.min(rowIndex, rows.length - visibleRowCount);
}
