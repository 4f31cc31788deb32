import { z } from 'zod';

const mark = z.object({ type: z.enum(['bold', 'italic', 'underline', 'strike']) });

const richNode = z.object({
  type: z.enum([
    'paragraph',
    'heading',
    'blockquote',
    'bulletList',
    'orderedList',
    'listItem',
    'hardBreak',
    'text',
  ]),
  attrs: z.record(z.string(), z.union([z.string(), z.number(), z.null()])).optional(),
  get content() {
    return z.array(richNode).optional();
  },
  marks: z.array(mark).optional(),
  text: z.string().optional(),
});

/** The editor's own JSON, without links or images, so that a document can load nothing. */
export const richText = z.object({ type: z.literal('doc'), content: z.array(richNode) });

export type RichNode = z.infer<typeof richNode>;
export type RichText = z.infer<typeof richText>;

export function richTextOf(plainText: string): RichText {
  // The editor refuses an empty text node, so a blank line is a paragraph with no content.
  const content = plainText
    .split(/\r\n?|\n/)
    .map((text): RichNode =>
      text === ''
        ? { type: 'paragraph' }
        : { type: 'paragraph', content: [{ type: 'text', text }] },
    );
  return { type: 'doc', content };
}

export function plainTextOf(node: RichText | RichNode): string {
  if (node.type === 'text') return node.text ?? '';
  if (node.type === 'hardBreak') return '\n';
  const holdsLines = node.type !== 'paragraph' && node.type !== 'heading';
  return (node.content ?? []).map(plainTextOf).join(holdsLines ? '\n' : '');
}
