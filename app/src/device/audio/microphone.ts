import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptionsAndroid,
  type RecordingOptionsIos,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { prepareToRecord } from './audioModes';

const MAX_SECONDS = 600;

// An .m4a cannot be read until it has been closed. ADTS plays up to wherever a kill cut it off.
const MONO_AAC = { extension: '.aac', sampleRate: 44_100, numberOfChannels: 1, bitRate: 64_000 };
const ON_ANDROID: RecordingOptionsAndroid = { outputFormat: 'aac_adts', audioEncoder: 'aac' };
const ON_IOS: RecordingOptionsIos = {
  outputFormat: IOSOutputFormat.MPEG4AAC,
  audioQuality: AudioQuality.HIGH,
};

/** Checks first: on Android, asking pauses the app and flashes its cover even with no prompt. */
export async function askForMicrophone(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

export async function startMicrophone(fileName: string): Promise<AudioRecorder> {
  await prepareToRecord();
  const microphone = new AudioModule.AudioRecorder({
    ...MONO_AAC,
    // Unlike the library's hook, its constructor takes one platform's options, unnested.
    ...(Platform.OS === 'ios' ? ON_IOS : ON_ANDROID),
    isMeteringEnabled: true,
    fileName,
  });

  try {
    await microphone.prepareToRecordAsync();
    microphone.record({ forDuration: MAX_SECONDS });
    return microphone;
  } catch (error) {
    microphone.release();
    throw error;
  }
}
