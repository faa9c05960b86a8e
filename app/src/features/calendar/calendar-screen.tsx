import type { LocalDate } from '@workout/core/model/local-date';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/clock';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { capitalize, useLocale } from '../../ui/locale';
import { usePrefetch } from '../../ui/navigation';
import { ScrollPage, SectionHeader, TabScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useOpenAsMember } from '../sign-in/member-action';
import { groupByDate, useCalendarSource } from './calendar-days';
import { CalendarStats } from './calendar-stats';
import { LogSessionButton } from './log-session-button';
import { MonthGrid } from './month-grid';
import { PlanRow } from './plan-row';
import { SessionRow } from './session-row';

export function CalendarScreen(): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const openAsMember = useOpenAsMember();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const date = selectedDate ?? today;
  const day = groupByDate(useCalendarSource(), { firstDate: date, lastDate: date })[date];
  usePrefetch('/history');
  usePrefetch('/progress');

  return (
    <TabScreen
      title={formatMessage('calendar.title')}
      headerAction={
        <>
          <IconButton
            icon="history"
            label={formatMessage('history.title')}
            onPress={() => router.navigate('/history')}
          />
          <IconButton
            icon="chart"
            label={formatMessage('progress.title')}
            onPress={() => router.navigate('/progress')}
          />
        </>
      }
    >
      <ScrollPage>
        <CalendarStats />
        <MonthGrid selectedDate={date} onSelect={setSelectedDate} />
        <SectionHeader
          title={capitalize(formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' }))}
          action={
            <Button
              variant="link"
              icon="add"
              label={formatMessage('plan.add')}
              onPress={() => openAsMember({ pathname: '/plan', params: { date } })}
            />
          }
        />
        <ListCard>
          {!day && (
            <EmptyState
              icon="calendar"
              title={formatMessage(date < today ? 'calendar.restDay' : 'calendar.nothingPlanned')}
              message={date < today ? undefined : formatMessage('calendar.emptyHint')}
            />
          )}
          {day?.sessions.map((session) => (
            <SessionRow key={session.id} session={session} caption={formatMessage('plan.state.done')} />
          ))}
          {day?.openPlans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} isMissed={day.states.includes('missed')} />
          ))}
        </ListCard>
        {date <= today && <LogSessionButton date={date} />}
      </ScrollPage>
    </TabScreen>
  );
}
