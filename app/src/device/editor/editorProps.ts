import type { RichText } from '@self-care/domain/vault/richText';

/** The editor fills a bare screen. It scrolls itself, and brings its own gutters and toolbar. */
export type RichEditorProps = {
  /** Read once. Give the editor a new `key` to show another, or to try again. */
  initialDocument: RichText;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  /** The page holds the document, and only now shows. This can come more than once. */
  onReady(): void;
  /** Comes with each of the member's own edits, and never otherwise. */
  onChange(document: RichText): void;
  /** The page did not start, or did not take the document. */
  onFail(): void;
};
