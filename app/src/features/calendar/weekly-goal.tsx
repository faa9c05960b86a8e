import { WEEKLY_GOAL_RANGE } from '@workout/core/model/settings';
import type { ReactNode } from 'react';
import { saveAccountSetting, useAccountSetting } from '../../data/settings';
import { ListRow } from '../../ui/list-row';
import { useLocale, type Locale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { useRunAsMember } from '../sign-in/member-action';

const GOAL_OPTIONS = [null, ...Array.from({ length: WEEKLY_GOAL_RANGE.max }, (_, index) => index + 1)];

export function describeWeeklyGoal(count: number | null | undefined, { formatMessage }: Locale): string {
  return count ? formatMessage('weeklyGoal.option', { count }) : formatMessage('weeklyGoal.none');
}

export function WeeklyGoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const locale = useLocale();
  const runAsMember = useRunAsMember();
  const goal = useAccountSetting('weeklyGoal') ?? null;
  return (
    <Sheet title={locale.formatMessage('weeklyGoal.title')} onClose={onClose}>
      {GOAL_OPTIONS.map((option) => (
        <ListRow
          key={option}
          title={describeWeeklyGoal(option, locale)}
          selection={{ role: 'radio', isSelected: option === goal }}
          onPress={() => {
            onClose();
            runAsMember((account) => saveAccountSetting(account, 'weeklyGoal', option));
          }}
        />
      ))}
    </Sheet>
  );
}
