import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../ui/Screen';
import { UnreadState } from '../../ui/States';
import { useLocalQuery } from '../../useLocalQuery';
import { Withdrawn } from '../library/Withdrawn';
import { LessonReader } from './LessonReader';
import { findLesson, type KeptLesson, type LessonAddress } from './lessonStorage';
import { MissingLesson } from './MissingLesson';

function OneLesson({ moduleId, lessonId }: LessonAddress) {
  const found = useLocalQuery(['lesson', moduleId, lessonId], (db) =>
    findLesson(db, { moduleId, lessonId }),
  );
  // Held once read, so that a new version cannot change the page under someone who is writing.
  const [opened, setOpened] = useState<KeptLesson | null>(null);
  if (!opened && found.data?.status === 'kept' && !found.isStale) setOpened(found.data);

  if (opened) return <LessonReader {...opened} />;
  const status = found.data?.status;
  return (
    <Screen>
      {status === undefined || status === 'kept' ? <UnreadState query={found} /> : null}
      {status === 'missing' && <MissingLesson moduleId={moduleId} />}
      {status === 'withdrawn' && <Withdrawn />}
    </Screen>
  );
}

export function LessonScreen({ route: { params } }: StaticScreenProps<LessonAddress>) {
  return <OneLesson key={params.lessonId} {...params} />;
}
