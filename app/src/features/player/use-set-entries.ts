import {
  editSet,
  logSet,
  undoSet,
  type ActiveItem,
  type ActiveSession,
  type SetPosition,
} from '@workout/core/model/active-session';
import { listRecentAttempts } from '@workout/core/model/exercise-history';
import { getPrefill } from '@workout/core/model/prefill';
import type { LoggedSet } from '@workout/core/model/session';
import { startTimedSet } from '@workout/core/model/session-timer';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../data/app-data';
import { useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { useLocale } from '../../ui/locale';
import { formatSet } from '../../ui/set-format';
import { createSetEntry, parseSetEntry, type SetDraft, type SetEntry } from './set-entry';
import { useSessionUpdate } from './use-session-update';

/** Has only primitive fields, so that a row renders again only when it has changed. */
export interface SetRowData extends SetEntry, SetPosition {
  exerciseId: string;
  loggedAt: string | undefined;
  isCurrent: boolean;
  previousText: string | undefined;
}

/** An action on an invalid row does nothing. */
export interface SetActions {
  changeRow: (row: SetRowData, draft: SetDraft) => void;
  logRow: (row: SetRowData) => void;
  undoRow: (row: SetRowData) => void;
  startCountdown: (row: SetRowData, sideCount: 1 | 2) => void;
}

type SetDrafts = Record<string, SetDraft>;

/** Logging a set changes its key, so that its row then shows what was stored. */
function getDraftKey(
  { itemIndex, setIndex, exerciseId }: SetPosition & { exerciseId: string },
  loggedAt: string | undefined,
): string {
  return `${itemIndex}/${exerciseId}/${setIndex}/${loggedAt}`;
}

export function useSetActions(): [SetActions, SetDrafts] {
  const device = useDevice();
  const updateSession = useSessionUpdate();
  const [drafts, setDrafts] = useState<SetDrafts>({});
  const saveDraft = (key: string, draft: SetDraft): void =>
    setDrafts((current) => ({ ...current, [key]: { ...current[key], ...draft } }));

  const actions: SetActions = {
    changeRow(row, draft) {
      // A logged set keeps its unit while its weight is retyped.
      saveDraft(getDraftKey(row, row.loggedAt), row.loggedAt ? { ...draft, unit: row.unit } : draft);
      const { values } = parseSetEntry({ ...row, ...draft });
      if (values) updateSession((session) => editSet(session, row, values));
    },
    logRow(row) {
      const { values } = parseSetEntry(row);
      if (!values) return;
      updateSession((session, now) => logSet(session, row, values, now));
      device.playTapFeedback?.();
      Keyboard.dismiss();
    },
    undoRow(row) {
      const { weightText, unit, countText, kind, rpe } = row;
      saveDraft(getDraftKey(row, undefined), { weightText, unit, countText, kind, rpe });
      updateSession((session) => undoSet(session, row));
    },
    startCountdown(row, sideCount) {
      const { durationSec, ...values } = parseSetEntry(row).values ?? {};
      if (!durationSec) return;
      const position = { itemIndex: row.itemIndex, setIndex: row.setIndex };
      updateSession((session, now) =>
        startTimedSet(session, { position, values: { ...values, durationSec }, sideCount, startedAt: now }),
      );
      Keyboard.dismiss();
    },
  };
  return [actions, drafts];
}

/** Returns the sets of the last two times that the member did the exercise of `item`, the current one. */
export function useRecentAttempts(session: ActiveSession, item: ActiveItem): LoggedSet[][] {
  const { exerciseId } = item.target;
  const occurrenceIndex = session.items
    .slice(0, session.currentItemIndex)
    .filter((other) => other.target.exerciseId === exerciseId).length;
  return listRecentAttempts(useCompletedSessions(), session.workoutId, exerciseId, occurrenceIndex);
}

export function useSetRows(
  item: ActiveItem,
  itemIndex: number,
  previousSets: readonly LoggedSet[],
  drafts: SetDrafts,
): SetRowData[] {
  const locale = useLocale();
  const unit = useWeightUnit();
  const { exerciseId } = item.target;
  return item.sets.map((set, setIndex) => {
    const { values, previousSet } = getPrefill(item, setIndex, previousSets);
    return {
      itemIndex,
      setIndex,
      exerciseId,
      loggedAt: set?.loggedAt,
      isCurrent: item.sets.indexOf(null) === setIndex,
      previousText: previousSet && formatSet(previousSet, locale),
      ...createSetEntry(item, setIndex, values, unit, locale.formatNumber),
      ...drafts[getDraftKey({ itemIndex, setIndex, exerciseId }, set?.loggedAt)],
    };
  });
}
