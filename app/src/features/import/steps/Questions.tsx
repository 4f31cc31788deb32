import type { Answers, Imported, Question } from '@self-care/domain/import/imported';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { countInWords } from '../../../ui/inWords';
import { listPadding } from '../../../ui/Page';
import { Screen } from '../../../ui/Screen';
import { Title } from '../../../ui/Title';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { QuestionCard } from './QuestionCard';

const TITLE = 'A few questions';

type Props = { imported: Imported; onAnswer(answers: Answers): void; onBack(): void };

function isOpen({ answer }: Question): boolean {
  return answer === null;
}

function openOnesFirst(questions: Question[]): Question[] {
  return [...questions.filter(isOpen), ...questions.filter((question) => !isOpen(question))];
}

function answersOf(questions: Question[]): Answers {
  const levels = questions.flatMap((question) =>
    question.kind === 'moodLevel' && question.answer ? [[question.moodName, question.answer]] : [],
  );
  const dateOrder = questions.find((question) => question.kind === 'dateOrder')?.answer;
  return { moodLevels: Object.fromEntries(levels), dateOrder: dateOrder ?? undefined };
}

export function Questions({ imported, onAnswer, onBack }: Props) {
  const [questions, setQuestions] = useState(() => openOnesFirst(imported.questions));
  const openCount = questions.filter(isOpen).length;
  useAnnouncement(TITLE);

  function replace(index: number, answered: Question): void {
    setQuestions((all) => all.map((question, at) => (at === index ? answered : question)));
  }

  const footer = (
    <Button
      label={openCount > 0 ? `Answer ${countInWords(openCount, 'more question')}` : 'Continue'}
      disabled={openCount > 0}
      onPress={() => onAnswer(answersOf(questions))}
    />
  );
  return (
    <Screen isBare footer={footer} onBack={onBack}>
      <FlashList
        data={questions}
        renderItem={({ item, index }) => (
          <QuestionCard question={item} onAnswer={(answered) => replace(index, answered)} />
        )}
        ListHeaderComponent={
          <Title
            text={TITLE}
            hint="The file can’t answer these. For each mood, choose the face nearest to how it felt."
          />
        }
        contentContainerStyle={listPadding}
      />
    </Screen>
  );
}
