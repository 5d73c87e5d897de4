import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { IconButton, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { dayOf } from '@/domain/finder/deadline';
import type { PlainDate } from '@/domain/wire';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

const A_SUNDAY = new Date(2023, 0, 1);
const MOST_WEEKS = 6;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const monthOf = (day: PlainDate) => `${day.slice(0, 7)}-01`;
const NoHeader = () => null;

interface DayPickerProps {
  value: PlainDate;
  first: PlainDate;
  last: PlainDate;
  onChange(day: PlainDate): void;
}

function Day({ date, value, first, last, onChange }: DayPickerProps & { date: DateData }) {
  const styles = useStyles();
  const format = useFormat();
  // Of what the calendar hands over, only this text is the same day in every time zone.
  const day = date.dateString;
  const chosen = day === value;
  const disabled = day < first || day > last;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={format.date(day)}
      disabled={disabled}
      onPress={() => onChange(day)}
      style={[styles.day, day === first && styles.firstDay, chosen && styles.chosen]}
    >
      <Text
        weight={disabled ? 'regular' : 'semibold'}
        colour={chosen ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

/**
 * The app's one use of react-native-calendars. Its own header and days are labelled in English and
 * too faint to pass WCAG, so both are drawn here; they can go once it takes labels and passes.
 */
export function DayPicker(props: DayPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useFormat();
  const [month, setMonth] = useState(monthOf(props.value));
  const turn = (months: number) => setMonth(dayOf(addMonths(parseISO(month), months)));
  // The device counts weekdays from 1 for Sunday, and the calendar from 0.
  const weekStart = (getCalendars()[0].firstWeekday ?? 2) - 1;
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    addDays(A_SUNDAY, weekStart + index).toLocaleDateString(locale, { weekday: 'narrow' }),
  );

  return (
    <View style={styles.frame}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          colour="brand"
          label={t('finder.form.previousMonth')}
          disabled={month <= monthOf(props.first)}
          onPress={() => turn(-1)}
        />
        <Text variant="row" aria-live="polite">
          {parseISO(month).toLocaleDateString(locale, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-forward"
          colour="brand"
          label={t('finder.form.nextMonth')}
          disabled={month >= monthOf(props.last)}
          onPress={() => turn(1)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {weekdays.map((weekday, index) => (
          <Text
            key={index}
            variant="caption"
            colour="secondary"
            align="center"
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      <Calendar
        key={month}
        initialDate={month}
        firstDay={weekStart}
        hideExtraDays
        theme={THEME}
        style={styles.calendar}
        customHeader={NoHeader}
        dayComponent={({ date }) => date && <Day date={date} {...props} />}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // Seven full targets need nearly all of a 320-wide screen.
  frame: { marginHorizontal: -10 },
  calendar: { minHeight: MOST_WEEKS * TOUCH_TARGET, paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingVertical: SPACE.small },
  day: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  firstDay: { backgroundColor: colours.brandTint },
  chosen: { backgroundColor: colours.brand },
}));
