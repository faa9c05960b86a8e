import {
  editSet,
  listTargets,
  logSet,
  undoSet,
  type ActiveItem,
  type ActiveSession,
  type SetPosition,
} from '@workout/core/model/active-session';
import { listRecentAttempts } from '@workout/core/model/exercise-history';
import { getPrefill } from '@workout/core/model/prefill';
import type { LoggedSet, SetValues } from '@workout/core/model/session';
import { clearTimer, startTimedSet } from '@workout/core/model/session-timer';
import { getOccurrenceIndex } from '@workout/core/model/workout';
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
  hadWeight: boolean;
  /** A drop set follows without a rest. */
  isBeforeDrop: boolean;
}

/** An action on an invalid row does nothing. */
export interface SetActions {
  typeInRow: (row: SetRowData, field: 'weightText' | 'countText', text: string) => void;
  changeRow: (row: SetRowData, changes: SetValues) => void;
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
  // A typed weight is stored with its unit, so another unit must show it converted.
  const unit = useWeightUnit();
  const [draftUnit, setDraftUnit] = useState(unit);
  if (draftUnit !== unit) {
    setDraftUnit(unit);
    setDrafts({});
  }
  const saveDraft = (key: string, draft: SetDraft): void =>
    setDrafts((current) => ({ ...current, [key]: { ...current[key], ...draft } }));
  const clearDraft = (key: string): void => setDrafts((current) => ({ ...current, [key]: {} }));

  const actions: SetActions = {
    typeInRow(row, field, text) {
      // A logged set keeps its unit while its weight is retyped.
      saveDraft(getDraftKey(row, row.loggedAt), row.loggedAt ? { [field]: text, unit: row.unit } : { [field]: text });
      const { values } = parseSetEntry({ ...row, [field]: text });
      const valueField = field === 'weightText' ? 'weight' : row.countField;
      if (values)
        updateSession((session) => editSet(session, row, row.loggedAt ? values : { [valueField]: values[valueField] }));
    },
    changeRow(row, changes) {
      clearDraft(getDraftKey(row, row.loggedAt));
      updateSession((session) => editSet(session, row, changes));
    },
    logRow(row) {
      const { values } = parseSetEntry(row);
      if (!values) return;
      updateSession((session, now) => {
        const loggedSession = logSet(session, row, values, now);
        return row.isBeforeDrop && loggedSession.timer?.kind === 'rest' ? clearTimer(loggedSession) : loggedSession;
      });
      device.playTapFeedback?.();
      Keyboard.dismiss();
    },
    undoRow(row) {
      clearDraft(getDraftKey(row, undefined));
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
  const occurrenceIndex = getOccurrenceIndex(listTargets(session), session.currentItemIndex);
  return listRecentAttempts(useCompletedSessions(), session.workoutId, item.target, occurrenceIndex);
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
      isBeforeDrop:
        item.sets[setIndex + 1] === null && getPrefill(item, setIndex + 1, previousSets).values.kind === 'drop',
      hadWeight: previousSets.some(({ weight }) => weight),
      previousText: previousSet && formatSet(previousSet, locale),
      ...createSetEntry(item, setIndex, values, unit, locale.formatNumber),
      ...drafts[getDraftKey({ itemIndex, setIndex, exerciseId }, set?.loggedAt)],
    };
  });
}
