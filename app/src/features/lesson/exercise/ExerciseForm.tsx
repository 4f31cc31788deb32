import type { Exercise } from '@self-care/domain/content/exerciseSchema';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState } from 'react';
import { describeDay } from '../../../dates';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useToday } from '../../../useNow';
import type { EarlierAnswers, LessonAnswers } from '../../vault/lessonAnswers';
import { isWritten, openAttempt } from './attempt';
import { ExerciseFields } from './ExerciseFields';
import { PastAttempts } from './PastAttempts';
import { isLetter, questionsOf } from './questions';
import { SaveStatus, WhyReadOnly } from './SaveStatus';

export type ExerciseProps = { exercise: Exercise; answers: LessonAnswers; canWrite: boolean };

export function ExerciseForm(props: ExerciseProps & { earlier: EarlierAnswers[] }) {
  const { exercise, answers, canWrite, earlier } = props;
  const today = useToday();
  const questions = questionsOf(exercise);
  const [{ texts, resumed, past }, setAttempt] = useState(() => openAttempt(questions, earlier));
  const hasBegun = useRef(false);
  const isReadOnly = !canWrite || answers.obstacle !== null;
  const labelled = (all: string[]) =>
    questions.map((label, index) => ({ label, text: all[index] ?? '' }));

  function change(index: number, text: string): void {
    if (!hasBegun.current) answers.resume(resumed?.entry ?? null);
    hasBegun.current = true;

    const next = texts.map((old, each) => (each === index ? text : old));
    setAttempt({ texts: next, resumed, past });
    const type = isLetter(exercise) ? 'letter' : 'journal';
    answers.save({ title: exercise.title, type, answers: labelled(next) });
  }

  async function startAfresh(): Promise<void> {
    if (!(await answers.flush())) return;
    hasBegun.current = false;
    const finished = { localDate: resumed?.localDate ?? today, answers: labelled(texts) };
    setAttempt({ texts: questions.map(() => ''), resumed: null, past: [finished, ...past] });
  }

  return (
    <>
      {isReadOnly && <WhyReadOnly obstacle={answers.obstacle} />}
      {resumed && (
        <Text variant="caption" color="primary">
          Your answers · {describeDay(resumed.localDate, today)}
        </Text>
      )}
      <ExerciseFields
        key={past.length}
        exercise={exercise}
        texts={texts}
        onChange={change}
        isReadOnly={isReadOnly}
      />
      {!isReadOnly && <SaveStatus state={answers.state} onRetry={answers.flush} />}
      {!isReadOnly && resumed && texts.some(isWritten) && (
        <Row>
          <Button
            label="Keep these and start afresh"
            icon={RotateCcw}
            variant="link"
            onPress={startAfresh}
          />
        </Row>
      )}
      {past.length > 0 && <PastAttempts attempts={past} />}
    </>
  );
}
