import { markdownParser } from '../markdownParser.ts';
import { tidyText } from '../tidyText.ts';

const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li', 'blockquote', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const INLINE_TAGS = [
  'br',
  'a',
  'b',
  'strong',
  'i',
  'em',
  'u',
  's',
  'strike',
  'del',
  'span',
  'font',
];

// Only known tags with well-formed attributes count, so "<3" and "<i wish>" stay as written.
const NAME = [...BLOCK_TAGS, ...INLINE_TAGS].join('|');
const ATTRIBUTE = String.raw`\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+)`;
const TAG = new RegExp(String.raw`<(/?)(${NAME})((?:${ATTRIBUTE}){0,20})\s*/?>`, 'gi');
const ADDRESS = /\shref=(?:"([^"]*)"|'([^']*)'|(\S+))/i;
const ENTITY = /&#?\w{1,31};/g;

/** Stands for a block's edge until neighbouring edges are merged. Tidy text never holds one. */
const EDGE = '\0';

/** A Daylio note as plain text. Lists keep their bullets or numbers, and links their address. */
export function noteTextOf(html: string): string {
  const text = tidyText(html)
    .replace(TAG, createTagConverter())
    .replace(/\n?\0+/g, '\n')
    .replace(ENTITY, (entity) => markdownParser.utils.unescapeAll(entity));
  return tidyText(text);
}

function createTagConverter(): (tag: string, ...groups: string[]) => string {
  const openLists: { isNumbered: boolean; items: number }[] = [];
  let address = '';

  function nextBullet(): string {
    const list = openLists.at(-1);
    if (!list?.isNumbered) return '• ';
    list.items += 1;
    return `${list.items}. `;
  }

  function open(name: string, attributes: string): string {
    if (name === 'li') return nextBullet();
    if (name === 'ul' || name === 'ol') openLists.push({ isNumbered: name === 'ol', items: 0 });
    if (name === 'a') address = ADDRESS.exec(attributes)?.slice(1).join('') ?? '';
    return '';
  }

  function close(name: string): string {
    if (name === 'ul' || name === 'ol') openLists.pop();
    if (name !== 'a' || address === '') return '';
    const shown = ` (${address})`;
    address = '';
    return shown;
  }

  return (_tag, slash, writtenName, attributes) => {
    const name = writtenName.toLowerCase();
    if (name === 'br') return '\n';
    const edge = BLOCK_TAGS.includes(name) ? EDGE : '';
    return edge + (slash ? close(name) : open(name, attributes));
  };
}
