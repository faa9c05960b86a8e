import { countSets, getDurationMinutes, hasDuration, type Session } from '@workout/core/model/session';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { WithId } from '../../data/records';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { Thumbnail } from '../exercises/thumbnail';

interface SessionRowProps extends Pick<ListRowProps, 'position'> {
  session: WithId<Session>;
  /** Precedes the duration and the number of sets. */
  caption: string;
}

export function SessionRow({ session, caption, position }: SessionRowProps): ReactNode {
  const { formatMessage } = useLocale();
  const [mainItem] = [...session.items].sort((left, right) => right.sets.length - left.sets.length);
  const facts = [
    caption,
    ...(hasDuration(session) ? [formatMessage('unit.minutes', { minutes: getDurationMinutes(session) })] : []),
    formatMessage('unit.sets', { count: countSets(session) }),
  ];
  return (
    <ListRow
      position={position}
      title={session.workoutTitle}
      subtitle={facts.join(' · ')}
      leading={<Thumbnail exerciseId={mainItem?.exerciseId} />}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}
