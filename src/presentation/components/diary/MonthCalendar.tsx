import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { type Day, daysOfMonth, longDate, monthName } from "@/domain/diary/days";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { DIALOG_PADDING } from "@/presentation/components/ui/Dialog";
import { Icon } from "@/presentation/components/ui/Icon";
import { Legend } from "@/presentation/components/ui/Legend";
import { Stepper } from "@/presentation/components/ui/Stepper";
import { Tap } from "@/presentation/components/ui/Tap";
import { useMissingEntries } from "@/presentation/hooks/diary/useDiary";
import { useIsLogged, useLoadedInTurn } from "@/presentation/hooks/diary/useLoggedDays";
import { useToday } from "@/presentation/state/calendar";
import { layout, RADIUS } from "@/presentation/theme/layout";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 3 };

const MARK = { icon: "check-circle", color: "green", text: "Something logged" } as const;
const MARK_SIZE = 14;

const styles = StyleSheet.create({
  // Seven full-size targets need the whole width of a small phone.
  calendar: { marginHorizontal: -DIALOG_PADDING, paddingLeft: 0, paddingRight: 0 },
  month: { paddingHorizontal: DIALOG_PADDING },
  weekdays: { flexDirection: "row", paddingVertical: 8 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.field },
  mark: { height: MARK_SIZE, justifyContent: "center" },
  chosen: { borderWidth: 3 },
  today: { textDecorationLine: "underline" },
});

function MonthHeader({
  month,
  addMonth,
}: {
  month: { toString(format: string): string };
  addMonth(count: number): void;
}): ReactNode {
  return (
    <>
      <View style={styles.month}>
        <Stepper unit="month" text={monthName(month.toString("yyyy-MM-dd"))} onStep={addMonth} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} type="tab" style={[layout.fill, layout.centered]}>
            {weekday}
          </AppText>
        ))}
      </View>
    </>
  );
}

interface Props {
  value: Day;
  onPick(day: Day): void;
}

function DayCell({ day, value, onPick }: Props & { day: Day }): ReactNode {
  const [today, isLogged, surfaces] = [useToday(), useIsLogged(day), useSurfaces()];
  const isChosen = day === value;
  return (
    <Tap
      aria-label={
        longDate(day, today) + (isLogged ? ", logged" : "") + (isChosen ? ", chosen" : "")
      }
      style={[styles.day, isChosen && [surfaces.chosen, styles.chosen]]}
      onPress={() => onPick(day)}
    >
      <AppText type="calendarDay" style={day === today && styles.today}>
        {Number(day.slice(-2))}
      </AppText>
      <View style={styles.mark}>
        {isLogged && <Icon name={MARK.icon} color={MARK.color} size={MARK_SIZE} />}
      </View>
    </Tap>
  );
}

export function MonthCalendar(props: Props): ReactNode {
  const [month, setMonth] = useState(props.value);
  const days = useMemo(() => daysOfMonth(month), [month]);
  useLoadedInTurn(days);
  return (
    <View style={layout.tightStack}>
      <Calendar
        hideExtraDays
        current={props.value}
        theme={THEME}
        style={styles.calendar}
        customHeader={MonthHeader}
        dayComponent={({ date }) => date && <DayCell day={date.dateString} {...props} />}
        onMonthChange={({ dateString }) => setMonth(dateString)}
      />
      <Legend items={[MARK]} />
      {!useMissingEntries(days).hasArrived && (
        <Caption>Days that have not reached this phone yet have no mark.</Caption>
      )}
    </View>
  );
}
