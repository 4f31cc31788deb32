import { lightColors as ink } from '../../../ui/tokens';
import type { Html } from '../../report/html';

export const briefStyle: Html = {
  markup: `<style>
    .glance { margin-top: 8px; font-size: 13px; line-height: 1.4; }
    .glance section { margin-top: 16px; }
    .glance h2 { font-size: 19px; margin-bottom: 2px; }
    .boxed { padding: 12px 16px; border-radius: 12px; background: ${ink.tint}; }
    .boxed .typed { font-size: 15px; }
    .columns { display: flex; flex-wrap: wrap; column-gap: 24px; }
    .columns > * { flex: 1 1 240px; }
    .columns p + div { margin-top: 6px; }
    .contents, footer { margin-top: 16px; }

    .new-page { break-before: page; }
    .new-page section:first-child { margin-top: 0; }
    .dated { display: flex; align-items: baseline; gap: 12px; padding: 6px 0; }
    .dated > :first-child { flex: none; width: 100px; }
    .dated > :last-child { flex: 1; min-width: 0; }
    .dated + .dated, article + article { border-top: 1px solid ${ink.hairline}; }
    article { padding: 10px 0; }
    article h3 { margin-bottom: 6px; font-size: 17px; font-weight: normal; }
    article h3 .quiet { display: block; }
    article h4, article :is(ul, ol, blockquote) + p { margin-top: 6px; }
    blockquote { margin-top: 6px; padding-left: 12px; border-left: 2px solid ${ink.primary}; }

    @media screen {
      .new-page { margin: 20px -20px 0; padding: 20px 20px 0; border-top: 8px solid ${ink.hairline}; }
    }
    @media screen and (max-width: 480px) { .dated { display: block; } }
  </style>`,
};
