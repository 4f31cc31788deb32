import { expect, test } from 'vitest';
import { mergePermissions } from './mergePermissions.ts';

const asksFor = (name, more = '') => `<uses-permission\n android:name="${name}" ${more}/>`;

test('what a library asks for counts as the app’s', () => {
  expect(mergePermissions(asksFor('CAMERA'), [asksFor('LOCATION')])).toEqual([
    'CAMERA',
    'LOCATION',
  ]);
});

test('what the app removes is not asked for', () => {
  const app = asksFor('LOCATION', 'tools:node="remove"');

  expect(mergePermissions(app, [asksFor('LOCATION')])).toEqual([]);
});

test('the app can hold a library’s permission to older phones', () => {
  const app = asksFor(
    'STORAGE',
    'android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"',
  );

  expect(mergePermissions(app, [asksFor('STORAGE')])).toEqual(['STORAGE up to SDK 28']);
});

test('a library that links Firebase Messaging asks for push', () => {
  const gradle = "implementation 'com.google.firebase:firebase-messaging:25.0.1'";

  expect(mergePermissions('', [gradle])).toContain('com.google.android.c2dm.permission.RECEIVE');
});
