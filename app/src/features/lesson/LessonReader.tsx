import type { Block } from '@self-care/domain/content/moduleSchema';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Title } from '../../ui/Title';
import { AuthorshipNote } from '../library/AuthorshipNote';
import { FrameworkBadge } from '../library/FrameworkBadge';
import { AudioCard } from './audio/AudioCard';
import { ExerciseCard } from './exercise/ExerciseCard';
import type { KeptLesson } from './lessonStorage';
import { TextBlock } from './TextBlock';

export function LessonReader({ module, lesson }: KeptLesson) {
  const { framework, lessons } = module;
  const number = lessons.findIndex(({ id }) => id === lesson.id) + 1;

  function renderBlock(block: Block, index: number) {
    switch (block.type) {
      case 'text':
        return <TextBlock key={index} block={block} framework={framework} />;
      case 'audio':
        return <AudioCard key={index} block={block} moduleId={module.id} />;
      case 'exercise':
        return <ExerciseCard key={index} exercise={block} />;
    }
  }

  return (
    <Screen>
      <Stack gap={12}>
        <FrameworkBadge framework={framework} detail={module.title} />
        <Title
          text={lesson.title}
          hint={`Lesson ${number} of ${lessons.length} · ${lesson.minutes} min`}
        />
        <AuthorshipNote />
      </Stack>
      {lesson.blocks.map(renderBlock)}
    </Screen>
  );
}
