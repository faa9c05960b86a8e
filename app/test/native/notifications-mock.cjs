/* global beforeEach, jest */
const requests = new Map();
const responseListeners = new Set();
let lastResponse = null;

beforeEach(() => requests.clear());

module.exports = {
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  async scheduleNotificationAsync(request) {
    requests.set(request.identifier, request);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void requests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...requests.values()],
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
  /** Not part of expo-notifications. */
  simulateTap(request) {
    const response = { notification: { request } };
    lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },
};
