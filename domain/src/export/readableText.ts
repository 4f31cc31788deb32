import { plainTextOf, type RichNode, type RichText } from '../vault/richText.ts';

/** Puts `first` before the first line, and `rest` before each of the others. */
function prefixLines(text: string, first: string, rest: string): string {
  return first + text.replaceAll('\n', `\n${rest}`);
}

function bulletOf(list: RichNode, index: number): string {
  return list.type === 'bulletList' ? '• ' : `${Number(list.attrs?.start ?? 1) + index}. `;
}

/** Plain text that keeps lists and quotes recognisable. Unlike Markdown, it can load nothing. */
export function readableTextOf(node: RichText | RichNode): string {
  const children = node.content ?? [];

  if (node.type === 'doc' || node.type === 'listItem') {
    return children.map(readableTextOf).join('\n');
  }
  if (node.type === 'blockquote') {
    return prefixLines(children.map(readableTextOf).join('\n'), '> ', '> ');
  }
  if (node.type === 'bulletList' || node.type === 'orderedList') {
    const items = children.map((item, index) => {
      const bullet = bulletOf(node, index);
      return prefixLines(readableTextOf(item), bullet, ' '.repeat(bullet.length));
    });
    return items.join('\n');
  }
  return plainTextOf(node);
}
