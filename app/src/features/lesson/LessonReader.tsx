import type { Block } from '@self-care/domain/content/moduleSchema';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useMember } from '../../member';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { LoadingState } from '../../ui/States';
import { Title } from '../../ui/Title';
import { startLesson } from '../journey/progressStorage';
import { AuthorshipNote } from '../library/AuthorshipNote';
import { FrameworkBadge } from '../library/FrameworkBadge';
import { useCanWrite } from '../subscription/useAccess';
import { useLessonAnswers } from '../vault/lessonAnswers';
import { AudioCard } from './audio/AudioCard';
import { ExerciseCard } from './exercise/ExerciseCard';
import { LessonEnding } from './LessonEnding';
import type { KeptLesson } from './lessonStorage';
import { ModuleLinks } from './ModuleLinks';
import { TextBlock } from './TextBlock';
import { useReadingPlace } from './useReadingPlace';

/** Once true it stays true, so that a subscription which ends mid-sentence loses nothing. */
function useCanFinishWriting(): boolean {
  const canWrite = useCanWrite();
  const [couldWrite, setCouldWrite] = useState(canWrite);
  if (canWrite && !couldWrite) setCouldWrite(true);
  return couldWrite;
}

export function LessonReader({ module, lesson, links, place }: KeptLesson) {
  const { db } = useMember();
  const canWrite = useCanFinishWriting();
  const answers = useLessonAnswers(lesson.id);
  const scroller = useReadingPlace(lesson.id, place);
  const { framework, lessons } = module;
  const number = lessons.findIndex(({ id }) => id === lesson.id) + 1;
  const facts = { moduleId: module.id, lessonId: lesson.id, title: lesson.title, framework };

  const { mutate: start } = useMutation({
    mutationFn: () => startLesson(db, facts),
    // The member has saved nothing yet, so there is nothing for them to try again.
    onError: () => undefined,
  });
  useEffect(() => {
    if (canWrite) start();
  }, [canWrite, start]);

  function renderBlock(block: Block) {
    switch (block.type) {
      case 'text':
        return <TextBlock block={block} framework={framework} />;
      case 'audio':
        return <AudioCard block={block} moduleId={module.id} />;
      case 'exercise':
        return <ExerciseCard exercise={block} answers={answers} canWrite={canWrite} />;
    }
  }

  // Earlier answers change the page's length, so its place cannot be found without them.
  // Only the first read holds it back: one that failed runs again each time the place is saved.
  if (!answers.query.isFetched) {
    return (
      <Screen isBare>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen scroller={scroller}>
      <Stack gap={12}>
        <FrameworkBadge framework={framework} detail={module.title} />
        <Title
          text={lesson.title}
          hint={`Lesson ${number} of ${lessons.length} · ${lesson.minutes} min`}
        />
        <AuthorshipNote />
      </Stack>
      {lesson.blocks.map((block, index) => (
        <Stack key={index} gap={12}>
          {renderBlock(block)}
          <ModuleLinks modules={links[index] ?? []} />
        </Stack>
      ))}
      <LessonEnding facts={facts} canWrite={canWrite} />
    </Screen>
  );
}
