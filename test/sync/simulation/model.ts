import { getDocumentKey } from '@workout/core/api/sync';
import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';

/** Returns the bodies of a device's documents by `kind/id`, as JSON carries them. */
export function indexDocuments(records) {
  const entries = ['session', 'workout', 'setting'].flatMap((kind) =>
    Object.entries(records[kind]).map(([id, body]) => [getDocumentKey({ kind, id }), body]),
  );
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}

/** Each set of a schedule has a different number of reps, its marker. */
function listSetMarkers(key, body) {
  return key.startsWith('session/') && body ? body.items.flatMap(({ sets }) => sets.map(({ reps }) => reps)) : [];
}

/** Records what the app has confirmed to the member, and checks the final documents against that. */
export function createModel() {
  const loggedSets = [];
  const writes = [];
  let markerCount = 0;

  const listWrites = (key) => writes.filter((write) => write.key === key);

  function isSetDeleted({ key, marker }) {
    const hasSet = (body) => listSetMarkers(key, body).includes(marker);
    return listWrites(key).some(({ before, after }) => !after || (hasSet(before) && !hasSet(after)));
  }

  return {
    createMarker: () => (markerCount += 1),
    recordLoggedSet: (id, marker) => loggedSets.push({ key: getDocumentKey({ kind: 'session', id }), marker }),
    recordWrites(recordsBefore, recordsAfter) {
      const [before, after] = [recordsBefore, recordsAfter].map(indexDocuments);
      for (const key of Object.keys({ ...before, ...after })) {
        if (!isDeepStrictEqual(before[key], after[key])) writes.push({ key, before: before[key], after: after[key] });
      }
    },

    expectEverySetOnce(documents) {
      const markers = Object.entries(documents).flatMap(([key, body]) => listSetMarkers(key, body));
      expect(markers, 'sets without duplicates').toEqual([...new Set(markers)]);
      expect(
        loggedSets.filter((set) => !markers.includes(set.marker) && !isSetDeleted(set)),
        'lost sets',
      ).toEqual([]);
    },

    /** Of two concurrent edits either may prevail, but no document may return to a state that a write replaced. */
    expectNoWriteUndone(documents) {
      for (const { key, before, after } of writes) {
        const finalBody = documents[key];
        const isDeleted = listWrites(key).some((write) => !write.after);
        expect(finalBody === undefined, `absence of ${key}`).toBe(isDeleted);
        const isWrittenTwice = listWrites(key).filter((write) => isDeepStrictEqual(write.after, finalBody)).length > 1;
        if (before && after && !isWrittenTwice) expect(finalBody, `final body of ${key}`).not.toEqual(before);
      }
    },
  };
}
