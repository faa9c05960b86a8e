import { editSet, logSet, undoSet, type ActiveItem, type ActiveSession } from '@workout/core/model/active-session';
import { findPreviousSets } from '@workout/core/model/prefill';
import type { LoggedSet } from '@workout/core/model/session';
import { startTimedSet } from '@workout/core/model/session-timer';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../data/app-data';
import { useExercise } from '../../data/catalog';
import { useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { useLocale } from '../../ui/locale';
import { createSetEntry, parseSetEntry, type SetDraft, type SetEntry } from './set-entry';
import { useSessionUpdate } from './use-session-update';

/** The rows of the current exercise, and the actions on them. An action on an invalid row does nothing. */
export interface SetEntries {
  previousSets: LoggedSet[];
  getEntry: (setIndex: number) => SetEntry;
  changeEntry: (setIndex: number, draft: SetDraft) => void;
  logEntry: (setIndex: number) => void;
  undoEntry: (setIndex: number) => void;
  startCountdown: (setIndex: number) => void;
}

export function useSetEntries(session: ActiveSession, item: ActiveItem): SetEntries {
  const device = useDevice();
  const updateSession = useSessionUpdate(session.id);
  const { formatNumber } = useLocale();
  const unit = useWeightUnit();
  const [drafts, setDrafts] = useState<Record<string, SetDraft | undefined>>({});

  const itemIndex = session.currentItemIndex;
  const { exerciseId } = item.target;
  const sideCount = useExercise(exerciseId)?.isPerSide ? 2 : 1;
  const occurrenceIndex = session.items
    .slice(0, itemIndex)
    .filter((other) => other.target.exerciseId === exerciseId).length;
  const previousSets = findPreviousSets(useCompletedSessions(), session.workoutId, exerciseId, occurrenceIndex);

  // Logging a set changes its key, so that the row then shows what was stored.
  const getDraftKey = (setIndex: number, set = item.sets[setIndex]): string =>
    `${itemIndex}/${setIndex}/${set?.loggedAt}`;

  function getEntry(setIndex: number): SetEntry {
    return { ...createSetEntry(item, setIndex, previousSets, unit, formatNumber), ...drafts[getDraftKey(setIndex)] };
  }

  function saveDraft(setIndex: number, draft: SetDraft): void {
    const key = getDraftKey(setIndex);
    setDrafts((current) => ({ ...current, [key]: { ...current[key], ...draft } }));
  }

  return {
    previousSets,
    getEntry,
    changeEntry(setIndex, draft) {
      const entry = { ...getEntry(setIndex), ...draft };
      // A logged set keeps its unit while its weight is retyped.
      saveDraft(setIndex, item.sets[setIndex] ? entry : draft);
      const { values } = parseSetEntry(entry);
      const isStored = item.sets[setIndex] !== null || session.timer?.kind === 'set';
      if (values && isStored) updateSession((current) => editSet(current, { itemIndex, setIndex }, values));
    },
    logEntry(setIndex) {
      const { values } = parseSetEntry(getEntry(setIndex));
      if (!values) return;
      updateSession((current, now) => logSet(current, { itemIndex, setIndex }, values, now));
      device.playTapFeedback?.();
      Keyboard.dismiss();
    },
    undoEntry(setIndex) {
      const { weightText, countText } = getEntry(setIndex);
      setDrafts({ ...drafts, [getDraftKey(setIndex, null)]: { weightText, countText } });
      updateSession((current) => undoSet(current, { itemIndex, setIndex }));
    },
    startCountdown(setIndex) {
      const { durationSec, weight } = parseSetEntry(getEntry(setIndex)).values ?? {};
      if (!durationSec) return;
      updateSession((current, now) =>
        startTimedSet(current, {
          position: { itemIndex, setIndex },
          values: { durationSec, weight },
          sideCount,
          startedAt: now,
        }),
      );
      Keyboard.dismiss();
    },
  };
}
