import type { Answers, Imported } from './imported.ts';

/** Puts each mood where the member says that its name belongs, without reading the file again. */
export function withLevels(imported: Imported, { moodLevels = {} }: Answers): Imported {
  const levels = new Map(Object.entries(moodLevels));

  const moods = imported.moods.map((read) => {
    const mood = levels.get(read.moodName) ?? read.mood;
    return mood === read.mood ? read : { ...read, mood };
  });
  const questions = imported.questions.map((question) => {
    if (question.kind !== 'moodLevel') return question;
    return { ...question, answer: levels.get(question.moodName) ?? question.answer };
  });
  return { ...imported, moods, questions };
}
