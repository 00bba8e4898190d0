import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import type { ListFilter } from '@features/pieces/domain';
import { LOCAL_DATE_FORMAT, type LocalDate } from '@shared/utils';

dayjs.extend(isoWeek);

/** The Concept2 season runs from 1 May to 30 April. */
const SEASON_START_MONTH_INDEX = 4;

type DateRange = Pick<ListFilter, 'from' | 'to'>;

interface QuickRange extends DateRange {
  label: string;
}

function createQuickRange(
  label: string,
  start: Dayjs,
  unit: 'week' | 'month' | 'year',
): QuickRange {
  return {
    label,
    from: start.format(LOCAL_DATE_FORMAT),
    to: start.add(1, unit).subtract(1, 'day').format(LOCAL_DATE_FORMAT),
  };
}

export function listQuickRanges(today: LocalDate): QuickRange[] {
  const date = dayjs(today);
  const seasonStart = date
    .subtract(SEASON_START_MONTH_INDEX, 'month')
    .startOf('year')
    .month(SEASON_START_MONTH_INDEX);

  return [
    createQuickRange('This week', date.startOf('isoWeek'), 'week'),
    createQuickRange('This month', date.startOf('month'), 'month'),
    createQuickRange('This season', seasonStart, 'year'),
  ];
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** A first date selects one day; a second extends it to a range, in either direction. */
export function selectDate({ from, to }: DateRange, date: LocalDate): DateRange {
  if (from === null || from !== to) {
    return { from: date, to: date };
  }
  return date < from ? { from: date, to: from } : { from, to: date };
}
