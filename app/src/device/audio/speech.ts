import { maxSpeechInputLength, speak, stop as silence } from 'expo-speech';
import { MemberError } from '../../memberError';
import { appState } from '../appState';
import { prepareToSpeak } from './audioModes';

const UNHURRIED_ENGLISH = { language: 'en', rate: 0.9 };

type Outcome = 'done' | 'stopped';

export type Speech = {
  /**
   * Only for our own scripts: a phone's voice may be an online service. It is stopped by `stop`,
   * by the next passage, and by leaving the app.
   */
  say(passage: string): Promise<Outcome>;
  stop(): void;
};

let current: AbortController | null = null;

function stop(): void {
  if (!current) return;
  current.abort();
  current = null;
  void silence();
}

function sayUntil(stopping: AbortSignal, passage: string): Promise<Outcome> {
  return new Promise((resolve, reject) => {
    // Not left to the library, which on iOS can report a stopped passage as done.
    stopping.addEventListener('abort', () => resolve('stopped'));
    speak(passage, {
      ...UNHURRIED_ENGLISH,
      // Android holds a passage back while its engine starts, where stopping does not reach it.
      onStart() {
        if (stopping.aborted) void silence();
      },
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: () => reject(new MemberError('This phone’s voice isn’t available right now.')),
    });
  });
}

export const speech: Speech = {
  async say(passage) {
    // The library would drop it without a word, and never finish.
    if (passage.length > maxSpeechInputLength) throw new Error('The passage is too long to say.');
    stop();
    const turn = new AbortController();
    current = turn;
    const stopWatchingApp = appState.onChange((state) => state === 'background' && stop());

    try {
      await prepareToSpeak();
      return turn.signal.aborted ? 'stopped' : await sayUntil(turn.signal, passage);
    } finally {
      stopWatchingApp();
      if (current === turn) current = null;
    }
  },
  stop,
};
