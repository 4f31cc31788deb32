import { listInWords } from '../../../ui/inWords';
import { type Html, html } from '../../report/html';
import { reportPage, reportSection } from '../../report/reportPage';
import type { NamedReport } from '../../report/shareReport';
import { nameRange } from '../dayRange';
import type { Brief } from '../readBrief';
import { briefStyle } from './briefStyle';
import { firstPage } from './firstPage';
import { type LaterSection, laterSections } from './laterSections';

function laterPages(sections: LaterSection[]): Html {
  const contents = listInWords(sections.map(({ mention }) => mention));
  return html`<p class="quiet contents">The next pages hold ${contents}.</p>
    <div class="new-page">
      ${sections.map(({ title, content }) => reportSection(title, content))}
    </div>`;
}

export function briefReport(brief: Brief, uses24HourClock: boolean): NamedReport {
  const sections = laterSections(brief, uses24HourClock);
  const body = html`${firstPage(brief)} ${sections.length > 0 && laterPages(sections)}`;
  const title = nameRange(brief.range);
  return {
    name: `Brief for ${title}`,
    page: reportPage({ kind: 'A brief for therapy', title, body, style: briefStyle }),
  };
}
