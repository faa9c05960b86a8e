import { addLocalDays, getWeek, type LocalDate } from '@workout/core/model/local-date';
import { countSets, getDurationMinutes, hasDuration, type Session } from '@workout/core/model/session';
import { countStreakDays } from '@workout/core/model/streak';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../data/app-data';
import { useToday } from '../../data/clock';
import type { WithId } from '../../data/records';
import { useCompletedSessions } from '../../data/sessions';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { ScrollPage, SectionHeader, TabScreen } from '../../ui/screen';
import { StatCards } from '../../ui/stat-cards';
import { EmptyState } from '../../ui/states';
import { Thumbnail } from '../exercises/thumbnail';
import { useRunAsMember } from '../sign-in/member-action';
import { useCalendarDays } from './calendar-days';
import { MonthGrid } from './month-grid';
import { PlanRow } from './plan-row';

function CalendarStats({ today }: { today: LocalDate }): ReactNode {
  const { formatMessage } = useLocale();
  const days = useCalendarDays();
  const streakDays = countStreakDays(useCompletedSessions(), today);
  const weekStart = getWeek(today, useDevice().locale.firstWeekday).firstDate;
  const weekDays = [0, 1, 2, 3, 4, 5, 6].flatMap((offset) => days[addLocalDays(weekStart, offset)] ?? []);
  const doneCount = weekDays.flatMap((day) => day.sessions).length;
  const openCount = weekDays.flatMap((day) => day.openPlans).length;
  return (
    <StatCards
      stats={[
        {
          label: formatMessage('calendar.streak'),
          icon: 'streak',
          value: formatMessage('unit.days', { count: streakDays }),
        },
        {
          label: formatMessage('calendar.thisWeek'),
          value:
            openCount === 0
              ? String(doneCount)
              : formatMessage('common.fraction', { number: doneCount, count: doneCount + openCount }),
        },
      ]}
    />
  );
}

function SessionRow({ session }: { session: WithId<Session> }): ReactNode {
  const { formatMessage } = useLocale();
  const [mainItem] = [...session.items].sort((left, right) => right.sets.length - left.sets.length);
  const facts = [
    formatMessage('plan.state.done'),
    ...(hasDuration(session) ? [formatMessage('unit.minutes', { minutes: getDurationMinutes(session) })] : []),
    formatMessage('unit.sets', { count: countSets(session) }),
  ];
  return (
    <ListRow
      title={session.workoutTitle}
      subtitle={facts.join(' · ')}
      leading={<Thumbnail exerciseId={mainItem?.exerciseId} />}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}

export function CalendarScreen(): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const runAsMember = useRunAsMember();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const date = selectedDate ?? today;
  const day = useCalendarDays()[date];

  return (
    <TabScreen title={formatMessage('calendar.title')}>
      <ScrollPage>
        <CalendarStats today={today} />
        <MonthGrid selectedDate={date} onSelect={setSelectedDate} />
        <SectionHeader
          title={formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' })}
          action={
            <Button
              variant="link"
              icon="add"
              label={formatMessage('plan.add')}
              onPress={() => runAsMember(() => router.navigate({ pathname: '/plan', params: { date } }))}
            />
          }
        />
        <ListCard>
          {!day && (
            <EmptyState
              icon="calendar"
              title={formatMessage(date < today ? 'calendar.restDay' : 'calendar.nothingPlanned')}
              message={formatMessage('calendar.emptyHint')}
            />
          )}
          {day?.sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {day?.openPlans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} isMissed={day.states.includes('missed')} />
          ))}
        </ListCard>
      </ScrollPage>
    </TabScreen>
  );
}
