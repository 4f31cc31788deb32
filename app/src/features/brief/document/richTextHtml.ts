import type { RichNode, RichText } from '@self-care/domain/vault/richText';
import { type Html, html } from '../../report/html';

const MARK_TAGS = { bold: 'b', italic: 'i', underline: 'u', strike: 's' };

function markedText({ text, marks = [] }: RichNode): Html {
  let marked = html`${text}`;
  for (const { type } of marks) marked = html`<${MARK_TAGS[type]}>${marked}</${MARK_TAGS[type]}>`;
  return marked;
}

function nodeHtml(node: RichNode): Html {
  const inside = node.content?.map(nodeHtml);
  switch (node.type) {
    case 'text':
      return markedText(node);
    case 'hardBreak':
      return html`<br />`;
    case 'paragraph':
      return html`<p class="typed" dir="auto">${inside}</p>`;
    case 'heading':
      return html`<h4 dir="auto">${inside}</h4>`;
    case 'blockquote':
      return html`<blockquote>${inside}</blockquote>`;
    case 'bulletList':
      return html`<ul>
        ${inside}
      </ul>`;
    case 'orderedList':
      return html`<ol start="${node.attrs?.start ?? 1}">
        ${inside}
      </ol>`;
    case 'listItem':
      return html`<li>${inside}</li>`;
  }
}

export function richTextHtml({ content }: RichText): Html {
  return html`${content.map(nodeHtml)}`;
}
