import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccountSetting, useSetting } from '../../data/settings';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { SectionHeader } from '../../ui/screen';
import { describeWeeklyGoal, WeeklyGoalSheet } from '../calendar/weekly-goal';
import { describeGear, GearSheet } from '../exercises/own-gear';
import { useOpenAsMember, useRunAsMember } from '../sign-in/member-action';

export function TrainingSection(): ReactNode {
  const locale = useLocale();
  const { formatMessage } = locale;
  const runAsMember = useRunAsMember();
  const openAsMember = useOpenAsMember();
  const ownGear = useSetting('gear');
  const weeklyGoal = useAccountSetting('weeklyGoal');
  const [openSheet, setOpenSheet] = useState<'gear' | 'goal'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <SectionHeader title={formatMessage('profile.training')} />
      <ListCard>
        <ListRow title={formatMessage('progress.title')} onPress={() => router.navigate('/progress')} />
        <ListRow title={formatMessage('history.title')} onPress={() => router.navigate('/history')} />
        <ListRow title={formatMessage('bodyWeight.title')} onPress={() => router.navigate('/body-weight')} />
        <ListRow
          title={formatMessage('gear.title')}
          subtitle={ownGear && describeGear(ownGear, locale)}
          onPress={() => setOpenSheet('gear')}
        />
        <ListRow
          title={formatMessage('weeklyGoal.title')}
          subtitle={describeWeeklyGoal(weeklyGoal, locale)}
          onPress={() => runAsMember(() => setOpenSheet('goal'))}
        />
        <ListRow
          title={formatMessage('import.title')}
          subtitle="Strong · Hevy · FitNotes"
          onPress={() => openAsMember('/import')}
        />
        <ListRow title={formatMessage('export.title')} onPress={() => openAsMember('/export')} />
      </ListCard>
      {openSheet === 'gear' && <GearSheet onClose={closeSheet} />}
      {openSheet === 'goal' && <WeeklyGoalSheet onClose={closeSheet} />}
    </>
  );
}
