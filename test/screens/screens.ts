// A step presses the last control with a role and a name. A name is a message id, or a pattern.
const pressButton = (name) => ({ role: 'button', name });
const pressRadio = (name) => ({ role: 'radio', name });
const CLOSE = pressButton('common.close');

/**
 * Maps each file in app/src/routes to its path, a message that only this screen shows, and the steps that lead
 * through its further states. `:name` in a path is a field of the `sample` fixture.
 */
export const SCREENS = {
  '(tabs)/index': {
    path: '',
    messageId: 'exercises.allMuscles',
    steps: [
      { role: 'checkbox', name: 'gear.title' },
      CLOSE,
      pressButton('customExercise.new'),
      pressButton('common.save'),
    ],
  },
  '(tabs)/workouts': {
    path: 'workouts',
    messageId: 'workouts.readyMade',
    steps: [pressButton('workouts.startFreeSession')],
  },
  '(tabs)/calendar': {
    path: 'calendar',
    messageId: 'calendar.streak',
    steps: [pressButton('weeklyGoal.edit'), CLOSE, pressButton(/^Lower body/), CLOSE, pressButton('history.log')],
  },
  '(tabs)/community': {
    path: 'community',
    messageId: 'community.top',
    steps: [pressRadio('community.following'), pressRadio('community.nearby')],
  },
  '(tabs)/profile': {
    path: 'profile',
    messageId: 'settings.units',
    steps: [pressButton('settings.language'), CLOSE, pressButton('page.delete-account.title')],
  },
  '+not-found': { path: 'no-such-page', messageId: 'notFound.title' },
  activity: { path: 'activity', messageId: 'activity.title' },
  blocked: { path: 'blocked', messageId: 'block.empty' },
  'body-weight': { path: 'body-weight', messageId: 'bodyWeight.trend', steps: [pressButton('common.save')] },
  'change-password': { path: 'change-password', messageId: 'password.current', steps: [pressButton('password.save')] },
  'confirm-email': { path: 'confirm-email', messageId: 'code.sendAgain' },
  'edit-photo': {
    path: 'edit-photo?id=:ownPhotoId',
    messageId: 'post.takenOn',
    steps: [pressRadio('audience.everyone')],
  },
  'edit-profile': { path: 'edit-profile', messageId: 'profile.isPublic' },
  'exercise-history/[id]': { path: 'exercise-history/barbell-bench-press', messageId: 'chart.bestPerSession' },
  'exercise/[id]': {
    path: 'exercise/barbell-bench-press',
    messageId: 'exercise.commonMistake',
    steps: [pressButton('exercise.addToWorkout')],
  },
  export: { path: 'export', messageId: 'export.log.title' },
  follows: { path: 'follows?id=:memberId', messageId: 'member.followers.title' },
  history: { path: 'history', messageId: 'history.title' },
  import: {
    path: 'import',
    messageId: 'import.explanation',
    steps: [{ file: 'core/test/history-files/strong-comma.csv', name: 'import.chooseFile' }, pressButton('unit.kg')],
  },
  'member-search': { path: 'member-search', messageId: 'members.find' },
  'member/[id]': {
    path: 'member/:friendId',
    messageId: 'member.unfollow',
    steps: [pressButton('common.more'), pressButton('block.action')],
  },
  'new-post': {
    path: 'new-post',
    messageId: 'post.caption',
    steps: [{ file: 'app/assets/icon.png', name: 'image.choose' }],
  },
  'photo/[id]': {
    path: 'photo/:photoId',
    messageId: 'photo.title',
    steps: [pressButton('common.more'), pressButton('report.action')],
  },
  plan: {
    path: 'plan?workoutId=:workoutId',
    messageId: 'plan.title',
    steps: [
      { role: 'switch', name: 'plan.setTime' },
      { role: 'switch', name: 'plan.repeat' },
    ],
  },
  player: {
    path: 'player',
    hasActiveSession: true,
    messageId: 'player.column.previous',
    steps: [
      pressButton('set.options'),
      CLOSE,
      pressButton('plates.open'),
      CLOSE,
      pressButton('player.logSet'),
      pressButton('player.addSet'),
      pressButton('player.swapExercise'),
      CLOSE,
      CLOSE,
      pressButton('player.keepTraining'),
      pressButton('player.finish'),
      pressButton('player.finish'),
      pressButton('player.onlyThisTime'),
    ],
  },
  'progress-photos': { path: 'progress-photos', messageId: 'progressPhotos.title' },
  progress: { path: 'progress', messageId: 'progress.setsPerMuscle' },
  'session-editor': { path: 'session-editor?id=:sessionId', messageId: 'history.minutes' },
  'session/[id]': {
    path: 'session/:sessionId',
    messageId: 'summary.duration',
    steps: [pressButton('share.toFacebook')],
  },
  'sign-in': {
    path: 'sign-in',
    messageId: 'signIn.title.signUp',
    steps: [pressButton('signIn.submit.signUp'), pressRadio('signIn.mode.signIn'), pressButton('password.forgot')],
  },
  support: { path: 'support', messageId: 'support.status.open' },
  'workout-editor': { path: 'workout-editor?id=:workoutId', messageId: 'editor.name' },
  'workout-fit/[id]': { path: 'workout-fit/full-body-strength', messageId: 'gear.question' },
  'workout/[id]': { path: 'workout/full-body-strength', messageId: 'workout.copy' },
};
