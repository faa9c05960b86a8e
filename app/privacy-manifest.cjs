// The iOS privacy manifest. It must agree with the store forms in docs/releasing.md.
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'Fitness',
  'Health',
  'PhotosorVideos',
  'OtherUserContent',
  'Contacts',
  'ProductInteraction',
  'CustomerSupport',
  'CoarseLocation',
  ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['CrashData', 'OtherDiagnosticData'] : []),
];

// React Native, Expo's modules, SQLite and Sentry call these APIs, for which Apple requires a reason code.
const REASONS_BY_API = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
