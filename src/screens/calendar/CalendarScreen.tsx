import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen, SectionHeader, useContentInsets } from '../../components';
import { getWeekDates, type CalendarDate } from '../../domain/calendarDate';
import { getDayEvents } from '../../domain/calendarEvents';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatDate } from '../../i18n/formatDate';
import type { StackScreenProps } from '../../navigation';
import { useTableSelector } from '../../store';
import { createStyleHook, spacing as spacingTokens } from '../../theme';
import { SectionHint } from '../shared/SectionHint';
import { SidePanel } from '../shared/SidePanel';
import { AgendaDay } from './AgendaDay';
import { CalendarAccessBanner } from './CalendarAccessBanner';
import { DaySummary } from './DaySummary';
import { DueTasks } from './DueTasks';
import { NoteCalendar } from './NoteCalendar';
import { NotePreview } from './NotePreview';
import { Timeline } from './Timeline';
import { useCalendarEvents } from './useCalendarEvents';
import { useHasNote } from './useHasNote';
import { WeekStrip, type CalendarView } from './WeekStrip';

export function CalendarScreen() {
  const { params } = useRoute<StackScreenProps<'Calendar'>['route']>();
  const styles = useStyles();
  const { t } = useTranslation(['calendar', 'common']);
  const { isSplit } = useWindowLayout();
  const insets = useContentInsets();
  const today = useToday();
  const hasNote = useHasNote();
  const [date, setDate] = useState(params?.date ?? today);
  const [view, setView] = useState<CalendarView>('day');
  const weekDates = getWeekDates(date);
  const calendar = useCalendarEvents(
    weekDates[0],
    weekDates[weekDates.length - 1],
  );

  const datesWithTasks = useTableSelector('tasks', tasks =>
    weekDates.filter(day => tasks.list('dueDate', day).length > 0),
  );

  const hasEvents = (day: CalendarDate) => {
    const { allDay, timed } = getDayEvents(calendar.events, day);
    return allDay.length + timed.length > 0;
  };

  const openDay = (day: CalendarDate) => {
    setView('day');
    setDate(day);
  };

  const renderWeek = () =>
    isSplit ? (
      <Timeline
        dates={weekDates}
        events={calendar.events}
        renderSummary={day => (
          <DaySummary
            date={day}
            hasNote={hasNote(day)}
            onOpenDay={() => openDay(day)}
          />
        )}
      />
    ) : (
      weekDates.map(day => (
        <AgendaDay
          key={day}
          date={day}
          isToday={day === today}
          hasNote={hasNote(day)}
          calendar={calendar}
        />
      ))
    );

  const renderDay = () => {
    if (isSplit) {
      return <Timeline dates={[date]} events={calendar.events} />;
    }
    return (
      <>
        <NotePreview date={date} lineCount={2} />
        <DueTasks date={date} />
        {calendar.status === 'ready' && <SectionHeader title={t('events')} />}
        {hasEvents(date) ? (
          <Timeline dates={[date]} events={calendar.events} />
        ) : (
          calendar.status === 'ready' && <SectionHint text={t('noEvents')} />
        )}
      </>
    );
  };

  return (
    <View style={styles.columns}>
      <Screen
        title={t('common:destinations.Calendar')}
        subtitle={formatDate(date, 'monthYear')}
        actions={[
          {
            icon: 'calendar-today-outline',
            label: t('goToToday'),
            isDisabled: date === today,
            onPress: () => setDate(today),
          },
        ]}
      >
        <View style={{ paddingTop: insets.top }}>
          <WeekStrip
            date={date}
            today={today}
            view={view}
            hasTimeGutter={isSplit}
            hasActivity={day =>
              hasNote(day) || hasEvents(day) || datesWithTasks.includes(day)
            }
            onSelectDay={openDay}
            onSelectWeek={setDate}
            onSelectView={setView}
          />
        </View>
        <ScrollView
          key={view === 'week' ? weekDates[0] + view : date}
          contentContainerStyle={[
            view === 'day' && styles.content,
            { paddingBottom: insets.bottom + spacingTokens.xxl },
          ]}
        >
          <CalendarAccessBanner calendar={calendar} />
          {view === 'day' ? renderDay() : renderWeek()}
        </ScrollView>
      </Screen>
      {isSplit && view === 'day' && (
        <SidePanel>
          <View style={styles.month}>
            <NoteCalendar date={date} onSelect={setDate} />
          </View>
          <SectionHeader title={formatDate(date, 'long')} />
          <NotePreview date={date} lineCount={8} />
          <DueTasks date={date} />
        </SidePanel>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  month: { paddingHorizontal: spacing.sm },
  content: { paddingTop: spacing.sm },
}));
