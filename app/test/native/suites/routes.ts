import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSessionDocument } from '../../../../test/harness/documents';
import { createMemberDevice, openRoute, pressControl, renderApp, ROUTE_CONTEXT } from '../render-app';

const SESSION = createSessionDocument();
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The keys are the names of the files in src/routes. */
function createExpectations(userId) {
  return {
    '(tabs)/calendar': { text: 'Current streak' },
    '(tabs)/community': { text: 'No photos in the last 30 days' },
    '(tabs)/index': { text: 'All muscles' },
    '(tabs)/profile': { text: 'Everything is synced' },
    '(tabs)/workouts': { text: 'My workouts' },
    '+not-found': { path: '/no-such-route', text: "There's nothing here" },
    activity: { text: /^Likes, comments/ },
    blocked: { text: "You haven't blocked anyone" },
    'body-weight': { text: 'Other members never see it.' },
    'change-password': { text: 'Save password' },
    'confirm-email': { text: /^We're sending a code/ },
    'edit-photo': { params: { id: UNKNOWN_ID }, text: 'This is no longer available' },
    'edit-profile': { text: 'Edit profile' },
    'exercise-history/[id]': { params: { id: 'barbell-bench-press' }, text: /^4 January 2027/ },
    'exercise/[id]': { params: { id: 'plank' }, text: 'Add to workout' },
    export: { text: 'Export as CSV' },
    follows: { params: { id: userId }, text: 'Followers' },
    history: { text: /4 Jan 2027/ },
    import: { text: 'Choose file' },
    'member-search': { text: 'Find members' },
    'member/[id]': { params: { id: userId }, text: '0 followers' },
    'new-post': { text: 'Take photo' },
    'photo/[id]': { params: { id: UNKNOWN_ID }, text: "There's nothing here" },
    plan: { params: { workoutId: 'first-steps' }, text: 'Plan a workout' },
    player: { text: 'Finish' },
    progress: { text: 'Sets per muscle' },
    'progress-photos': { text: 'No photos yet' },
    'session-editor': { params: { id: SESSION.id }, text: 'Edit session' },
    'session/[id]': { params: { id: SESSION.id }, text: /135 lb × 8/ },
    'sign-in': { text: 'Create account' },
    support: { text: 'Ask our coaches anything' },
    'workout-editor': { text: 'Add exercises' },
    'workout-fit/[id]': { params: { id: 'full-body-strength' }, text: /^Swapped: / },
    'workout/[id]': { params: { id: 'full-body-strength' }, text: /^Barbell Back Squat/ },
  };
}

describe('routes', () => {
  test('every route file has an expectation', () => {
    const routeNames = ROUTE_CONTEXT.keys()
      .map((filePath) => filePath.replace(/^\.\/|\.tsx?$/g, ''))
      .filter((name) => !name.endsWith('_layout'));
    expect(Object.keys(createExpectations()).sort()).toEqual(routeNames.sort());
  });

  test('every route renders its content', async () => {
    const device = await createMemberDevice([SESSION]);
    await renderApp(device);
    // The player has content only during a session.
    await openRoute('/workout/first-steps');
    await pressControl('Start');

    for (const [name, { path, params, text }] of Object.entries(createExpectations(device.userId))) {
      if (router.canDismiss()) await act(async () => router.dismissAll());
      await openRoute({ pathname: path ?? `/${name.replace(/\/index$/, '')}`, params });
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });
});
