import { type LegalSection, whoWeAre } from '@self-care/domain/legal/legalDocument';
import { privacyPolicy } from '@self-care/domain/legal/privacyPolicy';
import { terms } from '@self-care/domain/legal/terms';
import type { App } from '../http/createApp.ts';
import type { Services } from '../services.ts';
import { type Html, html } from './html.ts';
import { sendPage } from './sendPage.ts';

const DOCUMENTS = { '/privacy': privacyPolicy, '/terms': terms };

/** The id lets a store listing link straight to a section, as /privacy#consumer-health-data. */
function sectionHtml({ heading, paragraphs }: LegalSection): Html {
  const id = heading.toLowerCase().replaceAll(' ', '-');
  const body = paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);
  return html`<h2 id="${id}">${heading}</h2>
    ${body}`;
}

export function addLegalRoutes(
  app: App,
  names: Pick<Services, 'operator' | 'guideProvider'>,
): void {
  for (const [path, { title, sections }] of Object.entries(DOCUMENTS)) {
    const content = html`${[...sections, whoWeAre(names)].map(sectionHtml)}`;
    app.get(path, async (_request, reply) => sendPage(reply, { title, content }));
  }
}
