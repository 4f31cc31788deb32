import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { formatDay } from '../../../dates';
import { FRAMEWORKS } from '../../library/frameworks';
import { describeEnergyAndTags, describeMood } from '../../mood/describeMood';
import type { FinishedLesson } from '../../progress/progressStorage';
import { compassMovement } from '../../report/compassMovement';
import { type Html, html } from '../../report/html';
import { describeStamp } from '../../vault/entries/wording';
import { KIND_NAMES } from '../entries/offeredEntries';
import type { Brief } from '../readBrief';
import { richTextHtml } from './richTextHtml';
import { bringUpOnFirstPage, lessonsOnFirstPage } from './room';

/** `mention` is how the first page speaks of it. */
export type LaterSection = { title: string; mention: string; content: Html };

function datedRow(localDate: string, content: Html): Html {
  return html`<div class="dated together">
    <p class="quiet">${formatDay(localDate, 'EEE d MMM yyyy')}</p>
    <div>${content}</div>
  </div>`;
}

function lessonRow({ localDate, body: { title, framework } }: FinishedLesson): Html {
  return datedRow(
    localDate,
    html`${title} <span class="quiet">· ${FRAMEWORKS[framework].badge}</span>`,
  );
}

function noteRow(entry: MoodEntry, uses24HourClock: boolean): Html {
  const about = [describeMood(entry, uses24HourClock), describeEnergyAndTags(entry)];
  return datedRow(
    entry.localDate,
    html`<p class="typed" dir="auto">${entry.note}</p>
      <div class="quiet">${about.filter(Boolean).join(' · ')}</div>`,
  );
}

function article(content: EntryContent, uses24HourClock: boolean): Html {
  const when = describeStamp(content, 'EEEE d MMMM yyyy', uses24HourClock);
  return html`<article>
    <h3><span class="quiet">${when}</span> ${content.title}</h3>
    ${richTextHtml(content.text)}
  </article>`;
}

function section(title: string, rows: Html[], mention = title.toLowerCase()): LaterSection[] {
  return rows.length > 0 ? [{ title, mention, content: html`${rows}` }] : [];
}

/** A section that would only repeat the first page is left out. */
export function laterSections(brief: Brief, uses24HourClock: boolean): LaterSection[] {
  const { bringUp, weeks, lessons, notedMoods, exercises, journal } = brief;
  const wholeBringUp = html`<p class="typed" dir="auto">${bringUp}</p>`;
  const hasMoreLessons = lessons.length > lessonsOnFirstPage(lessons).length;

  const words = bringUpOnFirstPage(brief).isCut ? [wholeBringUp] : [];
  const trails = weeks.length > 1 ? [compassMovement(weeks)] : [];
  const lessonRows = hasMoreLessons ? lessons.map(lessonRow) : [];
  const notes = notedMoods.map((entry) => noteRow(entry, uses24HourClock));
  const answers = exercises.map((content) => article(content, uses24HourClock));
  const entries = journal.map((content) => article(content, uses24HourClock));

  return [
    ...section('What I want to bring up, in full', words, 'all that I want to bring up'),
    ...section(KIND_NAMES.journal, entries),
    ...section(KIND_NAMES.exercise, answers),
    ...section('How each value moved', trails),
    ...section('Every lesson', lessonRows),
    ...section('Mood notes', notes),
  ];
}
