import createMarkdownParser from 'markdown-it/browser';

/**
 * Used for its tokens only: nothing is ever rendered, and HTML in the text stays text. The rules
 * that are off would lose words, such as a table's surplus cells or a line like "[mood]: tired",
 * or would take an indented paragraph for code.
 */
export const markdownParser = createMarkdownParser({ html: false }).disable([
  'table',
  'reference',
  'code',
]);

// An address becomes plain text, so none needs refusing or encoding.
markdownParser.validateLink = () => true;
markdownParser.normalizeLink = (address) => address;
markdownParser.normalizeLinkText = markdownParser.utils.unescapeMd;
