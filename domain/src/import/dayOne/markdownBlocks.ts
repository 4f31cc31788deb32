import type { Token } from 'markdown-it';
import { type RichNode, richTextOf } from '../../vault/richText.ts';
import { markdownParser } from '../markdownParser.ts';
import { inlineNodesOf } from './markdownInline.ts';

const { unescapeMd } = markdownParser.utils;

const BLOCK_TYPES: Record<string, RichNode['type']> = {
  heading_open: 'heading',
  blockquote_open: 'blockquote',
  bullet_list_open: 'bulletList',
  ordered_list_open: 'orderedList',
  list_item_open: 'listItem',
};

/** Deeper than this is decoration, such as a line of ">". The parser drops text at depth 100. */
const DEEPEST_LEVEL = 24;

export function blocksOf(markdown: string): RichNode[] {
  const tokens = markdownParser.parse(markdown, {});
  if (tokens.some(({ level }) => level > DEEPEST_LEVEL)) return plainBlocksOf(markdown);
  return readUntilClosed(tokens.values());
}

/** Takes tokens up to the end of the open block. Nested calls share the one iterator. */
function readUntilClosed(tokens: Iterator<Token>): RichNode[] {
  const nodes: RichNode[][] = [];
  for (let next = tokens.next(); !next.done && next.value.nesting >= 0; next = tokens.next()) {
    const token = next.value;
    const opensBlock = token.nesting === 1;
    nodes.push(opensBlock ? [blockOf(token, readUntilClosed(tokens))] : leafNodesOf(token));
  }
  return nodes.flat();
}

function blockOf(token: Token, content: RichNode[]): RichNode {
  const type = BLOCK_TYPES[token.type] ?? 'paragraph';
  if (type === 'heading') return { type, attrs: { level: Number(token.tag.slice(1)) }, content };
  if (type === 'orderedList') {
    return { type, attrs: { start: Number(token.attrGet('start') ?? 1) }, content };
  }

  // The editor refuses an empty quote, and a list item that does not open with a paragraph.
  const needsParagraph =
    (type === 'blockquote' && content.length === 0) ||
    (type === 'listItem' && content[0]?.type !== 'paragraph');
  return { type, content: needsParagraph ? [{ type: 'paragraph' }, ...content] : content };
}

/** Our rich text has no rules or code blocks, so those become ordinary lines. */
function leafNodesOf(token: Token): RichNode[] {
  if (token.type === 'inline') return inlineNodesOf(token.children ?? []);
  if (token.type === 'hr') return plainBlocksOf('---');

  const firstLine = token.info.trim();
  const code = token.content.trimEnd();
  return plainBlocksOf(firstLine === '' ? code : `${firstLine}\n${code}`.trimEnd());
}

function plainBlocksOf(markdown: string): RichNode[] {
  return richTextOf(unescapeMd(markdown)).content;
}
