import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { type Day, longDate, monthName } from "@/domain/diary/days";
import { AppText } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { DIALOG_PADDING } from "@/presentation/components/ui/Dialog";
import { Stepper } from "@/presentation/components/ui/Stepper";
import { Tap } from "@/presentation/components/ui/Tap";
import { useToday } from "@/presentation/state/calendar";
import { layout, RADIUS } from "@/presentation/theme/layout";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

const styles = StyleSheet.create({
  // Seven full-size targets need the whole width of a small phone.
  calendar: { marginHorizontal: -DIALOG_PADDING, paddingLeft: 0, paddingRight: 0 },
  month: { paddingHorizontal: DIALOG_PADDING },
  weekdays: { flexDirection: "row", paddingVertical: 8 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.field },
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

export function MonthCalendar({
  value,
  onPick,
}: {
  value: Day;
  onPick(day: Day): void;
}): ReactNode {
  const today = useToday();
  const surfaces = useSurfaces();
  return (
    <Calendar
      hideExtraDays
      current={value}
      theme={THEME}
      style={styles.calendar}
      customHeader={MonthHeader}
      dayComponent={({ date }) =>
        date && (
          <Tap
            aria-label={
              longDate(date.dateString, today) + (date.dateString === value ? ", chosen" : "")
            }
            style={[styles.day, date.dateString === value && [surfaces.chosen, styles.chosen]]}
            onPress={() => onPick(date.dateString)}
          >
            <AppText type="calendarDay" style={date.dateString === today && styles.today}>
              {date.day}
            </AppText>
          </Tap>
        )
      }
    />
  );
}
