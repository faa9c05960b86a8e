import { getWeek } from '@workout/core/model/local-date';
import { countGoalWeeks, countStreakDays } from '@workout/core/model/streak';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../data/app-data';
import { useAccountSetting } from '../../data/settings';
import { useLocale } from '../../ui/locale';
import { StatCards } from '../../ui/stat-cards';
import { useRunAsMember } from '../sign-in/member-action';
import { groupByDate, useCalendarSource } from './calendar-days';
import { WeeklyGoalSheet } from './weekly-goal';

export function CalendarStats(): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const source = useCalendarSource();
  const { sessions, today } = source;
  const week = getWeek(today, useDevice().locale.firstWeekday);
  const streakDays = countStreakDays(sessions, today);
  const weekDays = Object.values(groupByDate(source, week));
  const doneCount = weekDays.flatMap((day) => day.sessions).length;
  const openCount = weekDays.flatMap((day) => day.openPlans).length;
  const goal = useAccountSetting('weeklyGoal');
  const goalWeekCount = goal ? countGoalWeeks(sessions, goal, week.firstDate) : 0;
  const targetCount = goal ?? (openCount > 0 ? doneCount + openCount : undefined);
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  return (
    <>
      <StatCards
        stats={[
          {
            label: formatMessage('calendar.streak'),
            icon: 'streak',
            value: formatMessage('unit.days', { count: streakDays }),
          },
          {
            label: formatMessage(goal ? 'weeklyGoal.title' : 'calendar.thisWeek'),
            icon: goal && doneCount >= goal ? 'cheer' : undefined,
            value: targetCount
              ? formatMessage('common.fraction', { number: doneCount, count: targetCount })
              : String(doneCount),
            note: goalWeekCount > 0 ? formatMessage('weeklyGoal.streak', { count: goalWeekCount }) : undefined,
            editAction: {
              label: formatMessage('weeklyGoal.edit'),
              onPress: () => runAsMember(() => setIsEditingGoal(true)),
            },
          },
        ]}
      />
      {isEditingGoal && <WeeklyGoalSheet onClose={() => setIsEditingGoal(false)} />}
    </>
  );
}
