import { lightColors } from '../../ui/tokens';
import { type Html, html } from './html';
import { printStyle } from './printStyle';

const LOADS_NOTHING = `default-src 'none'; style-src 'unsafe-inline'`;

const rings = html`<svg viewBox="-50 -50 100 100" fill="${lightColors.primary}" fill-opacity="0.09">
  ${[50, 39, 28, 17].map((radius) => html`<circle r="${radius}" />`)}
</svg>`;

type Report = {
  /** What sort of document it is, printed above the title. */
  kind: string;
  title: string;
  body: Html;
  /** Rules of its own, which follow the shared ones. */
  style?: Html;
};

/** A whole document, ready to preview or to share. */
export function reportPage({ kind, title, body, style }: Report): Html {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${LOADS_NOTHING}" />
        <title>${kind}: ${title}</title>
        ${printStyle} ${style}
      </head>
      <body>
        <header>
          <div>
            <p class="quiet">${kind}</p>
            <h1>${title}</h1>
          </div>
          ${rings}
        </header>
        ${body}
        <footer class="quiet">
          Made with Self Care from one person’s own records. It is not an assessment or a diagnosis.
        </footer>
      </body>
    </html>`;
}

export function reportSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function bulleted(items: string[]): Html {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}
