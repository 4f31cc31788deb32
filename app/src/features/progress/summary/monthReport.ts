import { compassMovement } from '../../report/compassMovement';
import { html } from '../../report/html';
import { moodChart } from '../../report/moodChart';
import { bulleted, reportPage, reportSection } from '../../report/reportPage';
import type { NamedReport } from '../../report/shareReport';
import { daysOf, nameMonth } from '../../mood/year/month';
import type { MonthSummary } from './readMonthSummary';

export function monthReport(summary: MonthSummary): NamedReport {
  const { month, overview, moodDays, moodWords, weeks, lists } = summary;
  const { from, to } = daysOf(month);
  const mood = html`<p>${moodWords}</p>
    ${moodChart(moodDays, from, to)}`;

  const sections = [
    moodDays.length > 0 && reportSection('How the days felt', mood),
    weeks.length > 0 && reportSection('Your values', compassMovement(weeks)),
    lists.map(({ title, items }) => reportSection(title, bulleted(items))),
  ];
  const body = html`<p class="lead">${overview}</p>
    ${sections}`;

  const title = nameMonth(month);
  return {
    name: `Summary for ${title}`,
    page: reportPage({ kind: 'Monthly summary', title, body }),
  };
}
