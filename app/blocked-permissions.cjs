// Android permissions that a dependency declares and the app does not use.
module.exports = [
  // Expo's project template
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-location
  'android.permission.ACCESS_FINE_LOCATION',
  // expo-network, to read the IP address
  'android.permission.ACCESS_WIFI_STATE',
  // expo-file-system, expo-image and expo-image-picker. The system's pickers need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Play's install referrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
