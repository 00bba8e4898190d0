import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { createContext, type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { formatRecordedTime, getToday, type LocalDate, mergeClassNames } from '../utils';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const MONDAY_INDEX = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  /** The inclusive selection. The month of `startDate` is shown when it changes. */
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
}

// Days read the selection from context, so a long range needs no `markedDates` entry per day.
const SelectionContext = createContext<MonthCalendarProps | null>(null);

interface MonthHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          label="Previous year"
          icon={ChevronsLeft}
          iconColor="muted"
          iconSize={18}
          onPress={() => addMonth(-12)}
        />
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          iconSize={20}
          onPress={() => addMonth(-1)}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          iconSize={20}
          onPress={() => addMonth(1)}
        />
        <IconButton
          label="Next year"
          icon={ChevronsRight}
          iconColor="muted"
          iconSize={18}
          onPress={() => addMonth(12)}
        />
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const selection = useContext(SelectionContext);
  if (!date || !selection) {
    return null;
  }
  const { dateString } = date;
  const { startDate, endDate, onSelectDate } = selection;
  const today = getToday();
  const isEndpoint = dateString === startDate || dateString === endDate;
  const isInRange =
    startDate !== null && endDate !== null && dateString >= startDate && dateString <= endDate;
  const label = formatRecordedTime(dateString, 'D MMMM YYYY');

  return (
    <Touchable
      aria-label={isInRange ? `${label}, selected` : label}
      disabled={dateString > today}
      onPress={() => onSelectDate(dateString)}
      className={mergeClassNames('h-11 self-stretch py-0.5', isInRange && 'opacity-100')}
    >
      <View
        className={mergeClassNames(
          'flex-1 items-center justify-center',
          isInRange && 'bg-accent-subtle',
          isEndpoint && 'bg-accent',
          dateString === startDate && 'rounded-l-[20px]',
          dateString === endDate && 'rounded-r-[20px]',
        )}
      >
        <Text
          variant="strong"
          className={mergeClassNames(
            'font-body',
            dateString === today && 'font-body-bold text-accent-text',
            isEndpoint && 'font-body-bold text-accent-foreground',
          )}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

/** A month grid, from Monday, in which no future day can be selected. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  return (
    <SelectionContext value={props}>
      <Calendar
        initialDate={props.startDate ?? getToday()}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
    </SelectionContext>
  );
}
