import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Title } from '../../../ui/Title';
import { UnreadNotice } from '../../../UnreadNotice';
import { useLocalQuery } from '../../../useLocalQuery';
import { AuthorshipNote } from '../AuthorshipNote';
import { FrameworkBadge } from '../FrameworkBadge';
import { findModuleOutline, type ListedLesson } from '../store/browseQueries';
import { Withdrawn } from '../Withdrawn';
import { countOf } from '../wording';
import { DownloadRow } from './DownloadRow';
import { LessonRow } from './LessonRow';
import { OutOfReachNotice } from './OutOfReachNotice';

export function ModuleScreen({ route }: StaticScreenProps<{ moduleId: string }>) {
  const { moduleId } = route.params;
  const navigation = useNavigation();
  const outline = useLocalQuery(['module', moduleId], (db) => findModuleOutline(db, moduleId));
  const module = outline.data;

  const forgetButton = (
    <Button
      label="Clear my progress"
      variant="link"
      tone="textMuted"
      onPress={() => navigation.navigate('ForgetModule', { moduleId })}
    />
  );

  if (module === undefined) {
    return (
      <Screen>
        <UnreadState query={outline} />
      </Screen>
    );
  }
  if (module === null) {
    return (
      <Screen footer={forgetButton}>
        <Withdrawn />
      </Screen>
    );
  }

  const { lessons, framework } = module;
  const suggested = lessons.find(({ isFinished }) => !isFinished);
  const open = ({ id }: ListedLesson) => navigation.navigate('Lesson', { moduleId, lessonId: id });
  const footer = suggested && (
    <Button
      label={`${suggested.isStarted ? 'Continue' : 'Start'} lesson ${lessons.indexOf(suggested) + 1}`}
      onPress={() => open(suggested)}
    />
  );

  return (
    <Screen hasRings footer={footer}>
      <Stack gap={12}>
        <FrameworkBadge
          framework={framework}
          detail={`${countOf(lessons.length, 'lesson')} · ${module.minutes} min`}
        />
        <Title text={module.title} hint={module.summary} />
      </Stack>
      <Stack gap={12}>
        <UnreadNotice />
        {!module.isKept && <OutOfReachNotice />}
        <List>
          {lessons.map((lesson, index) => (
            <LessonRow
              key={lesson.id}
              lesson={lesson}
              number={index + 1}
              framework={framework}
              isSuggested={lesson === suggested}
              onPress={() => open(lesson)}
            />
          ))}
        </List>
        <DownloadRow module={module} />
        {lessons.some(({ isStarted }) => isStarted) && <Row>{forgetButton}</Row>}
        <AuthorshipNote />
      </Stack>
    </Screen>
  );
}
