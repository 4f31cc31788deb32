/** Everything that the app may ask for, each with what uses it. */
export const ANDROID_PERMISSIONS = {
  'android.permission.ACCESS_NETWORK_STATE': 'Knowing when the phone is offline',
  'android.permission.CAMERA': 'Photos for the Vault',
  'android.permission.DETECT_SCREEN_CAPTURE': 'expo-screen-capture, which cannot start without it',
  'android.permission.INTERNET': 'Our server',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'Playing through the speaker',
  'android.permission.POST_NOTIFICATIONS': 'Reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Reminders, after a restart',
  'android.permission.RECORD_AUDIO': 'Voice memos',
  'android.permission.USE_BIOMETRIC': 'The lock',
  'android.permission.USE_FINGERPRINT': 'The lock, before Android 9',
  'android.permission.VIBRATE': 'Reminders, before Android 8',
  'android.permission.WAKE_LOCK': 'The audio player',
  'android.permission.WRITE_EXTERNAL_STORAGE up to SDK 28': 'The camera, before Android 10',
  'com.android.vending.BILLING': 'The subscription',
};

export const IOS_PERMISSIONS = {
  NSCameraUsageDescription: 'Photos for the Vault',
  NSFaceIDUsageDescription: 'The lock',
  NSMicrophoneUsageDescription: 'Voice memos',
  NSPhotoLibraryAddUsageDescription: '"Save Image" on the share sheet',
  NSPhotoLibraryUsageDescription: 'Never asked, but the picker links the photo library',
};

export const IOS_ENTITLEMENTS = { 'com.apple.developer.applesignin': 'Sign in with Apple' };
