import { lightColors as ink } from '../../ui/tokens';
import type { Html } from './html';

const SERIF = `'Iowan Old Style', Georgia, 'Noto Serif', serif`;
const SANS = `-apple-system, Roboto, Helvetica, Arial, sans-serif`;

/** It uses the phone's own typefaces, so nothing has to load. The PDF service sets the margins. */
export const printStyle: Html = {
  markup: `<style>
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      color: ${ink.text};
      background: white;
      font: 14px/1.5 ${SANS};
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: 100%;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }

    header {
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: 16px;
      padding-bottom: 12px;
      border-bottom: 1.5px solid ${ink.primary};
    }
    header svg { flex: none; width: 56px; }
    footer { margin-top: 28px; padding-top: 10px; border-top: 1px solid ${ink.hairline}; }
    section { margin-top: 24px; }

    h1 { font: 30px/1.2 ${SERIF}; }
    h2 { font: 21px/1.3 ${SERIF}; color: ${ink.primary}; margin-bottom: 4px; }
    h3, h4 { font-size: 14px; font-weight: 600; }
    h2, h3, h4 { break-after: avoid; }
    footer { break-before: avoid; }
    b { font-weight: 600; }
    p + p, ul, ol { margin-top: 6px; }
    ul { padding-left: 18px; }
    ol { padding-left: 26px; }
    li::marker { color: ${ink.primary}; }
    ul, svg, footer, .trail, .together { break-inside: avoid; }
    svg { display: block; width: 100%; }
    svg text { font-size: 11px; fill: ${ink.textMuted}; }

    .lead { margin-top: 20px; font: 19px/1.45 ${SERIF}; }
    .quiet { font-size: 12px; color: ${ink.textMuted}; }
    .typed { white-space: pre-wrap; }
    .chart { margin-top: 12px; }
    .chart p { margin-top: 2px; }
    .bars { stroke: ${ink.primary}; stroke-opacity: 0.18; stroke-linecap: round; }
    .trail { display: flex; align-items: center; gap: 16px; padding: 8px 0; }
    .trail > * { flex: 1; min-width: 0; }

    /* A preview is read on the phone, where the page is half as wide. */
    @media screen { body { padding: 20px; } }
    @media screen and (max-width: 480px) {
      h1 { font-size: 24px; }
      svg text { font-size: 19px; }
      .dates text:nth-child(even) { display: none; }
    }
  </style>`,
};
