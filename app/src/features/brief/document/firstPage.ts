import { countInWords, listInWords } from '../../../ui/inWords';
import { tallyDays } from '../../mood/year/describeDays';
import { type Html, html } from '../../report/html';
import { moodChart } from '../../report/moodChart';
import { bulleted, reportSection } from '../../report/reportPage';
import type { Brief } from '../readBrief';
import { bringUpOnFirstPage, lessonsOnFirstPage } from './room';
import { valuesAtAGlance } from './valuesAtAGlance';

function bringUpBox(brief: Brief): Html {
  const { opening, isCut } = bringUpOnFirstPage(brief);
  return html`<section class="boxed">
    <h2>What I want to bring up</h2>
    <p class="typed" dir="auto">${opening}${isCut && ' …'}</p>
    ${isCut && html`<p class="quiet">There is more on the next page.</p>`}
  </section>`;
}

function moodSection({ range, moodDays, spreads, patterns }: Brief): Html {
  const tally = tallyDays(moodDays).map(({ name, count }) => `${count} ${name}`);
  return reportSection(
    'How the days felt',
    html`<p>I noted my mood on ${countInWords(moodDays.length, 'day')}: ${listInWords(tally)}.</p>
      ${moodChart(moodDays, range.from, range.to, spreads)}
      ${patterns.length > 0 && bulleted(patterns)}`,
  );
}

function valuesSection({ weeks }: Brief): Html {
  const lines = valuesAtAGlance(weeks).map(
    ({ heading, names }) => html`<div><b>${heading}:</b> ${names}</div>`,
  );
  const checkIns = countInWords(weeks.length, 'check-in');
  return reportSection(
    'My values',
    html`<p class="quiet">How close life felt to each, from ${checkIns}</p>
      ${lines}`,
  );
}

function lessonsSection({ lessons }: Brief): Html {
  const latest = lessonsOnFirstPage(lessons);
  const hasMore = lessons.length > latest.length;
  return reportSection(
    'Lessons I finished',
    html`<p class="quiet">Self-guided${hasMore && `, the latest of ${lessons.length}`}</p>
      ${bulleted(latest)}`,
  );
}

export function firstPage(brief: Brief): Html {
  return html`<div class="glance">
    <p class="quiet">
      <b>Self-reported.</b> I recorded all of this myself. It is not an assessment.
      ${brief.patterns.length > 0 && 'A pattern shows what went together, not why.'}
    </p>
    ${brief.bringUp !== '' && bringUpBox(brief)} ${brief.moodDays.length > 0 && moodSection(brief)}
    <div class="columns">
      ${brief.weeks.length > 0 && valuesSection(brief)}
      ${brief.lessons.length > 0 && lessonsSection(brief)}
    </div>
  </div>`;
}
