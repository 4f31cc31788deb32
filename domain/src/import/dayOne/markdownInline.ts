import type { Token } from 'markdown-it';
import { plainTextOf, type RichNode } from '../../vault/richText.ts';
import { markdownParser } from '../markdownParser.ts';

type MarkType = 'bold' | 'italic' | 'strike';

const MARK_TYPES: Record<string, MarkType> = { strong: 'bold', em: 'italic', s: 'strike' };

export function inlineNodesOf(tokens: Token[]): RichNode[] {
  const nodes: RichNode[] = [];
  const marksAtEachDepth: MarkType[][] = [];
  const openLinks: { token: Token; firstNode: number }[] = [];

  function currentMarks(): MarkType[] {
    return marksAtEachDepth.at(-1) ?? [];
  }

  function openMark(mark: MarkType): void {
    marksAtEachDepth.push([...new Set([...currentMarks(), mark])]);
  }

  function addText(text: string): void {
    if (text === '') return;
    const marks = currentMarks().map((type) => ({ type }));
    nodes.push(marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text });
  }

  function closeLink(): void {
    const link = openLinks.pop();
    if (link) addText(addressAfter(wordsOf(nodes.slice(link.firstNode)), link.token));
  }

  for (const token of tokens) {
    const mark = MARK_TYPES[token.tag];
    if (mark && token.nesting === 1) openMark(mark);
    else if (mark) marksAtEachDepth.pop();
    else if (token.tag === 'br') nodes.push({ type: 'hardBreak' });
    else if (token.type === 'link_open') openLinks.push({ token, firstNode: nodes.length });
    else if (token.type === 'link_close') closeLink();
    else addText(textOf(token));
  }
  return nodes;
}

function textOf(token: Token): string {
  // Day One escapes punctuation even in code, where Markdown leaves the backslashes in.
  if (token.type === 'code_inline') return markdownParser.utils.unescapeMd(token.content);
  if (token.type !== 'image') return token.content;

  const caption = wordsOf(inlineNodesOf(token.children ?? []));
  return (caption + addressAfter(caption, token)).trim();
}

/** The address and title of a link or web image, in brackets, unless its words already say so. */
function addressAfter(words: string, link: Token): string {
  if (link.markup === 'autolink') return '';
  const details = ['href', 'src', 'title']
    .map((name) => link.attrGet(name))
    .filter((detail) => detail && detail !== words);
  return details.length === 0 ? '' : ` (${details.join(' ')})`;
}

function wordsOf(content: RichNode[]): string {
  return plainTextOf({ type: 'paragraph', content });
}
