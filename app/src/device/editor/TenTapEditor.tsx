import { type RichText, richTextOf } from '@self-care/domain/vault/richText';
import { useRef, useState } from 'react';
import { EditorPage } from './EditorPage';
import type { RichEditorProps } from './editorProps';

type Props = RichEditorProps & { fontCss: string };

/** The system can end a web page to free memory. A new one then starts from the latest words. */
export function TenTapEditor({ initialDocument, autoFocus, onChange, ...rest }: Props) {
  const [page, setPage] = useState(() => ({
    number: 1,
    // The page needs at least one paragraph to put the cursor in.
    document: initialDocument.content.length > 0 ? initialDocument : richTextOf(''),
  }));
  const latest = useRef(page.document);

  function keep(document: RichText): void {
    latest.current = document;
    onChange(document);
  }

  return (
    <EditorPage
      {...rest}
      key={page.number}
      initialDocument={page.document}
      autoFocus={autoFocus && page.number === 1}
      onChange={keep}
      onLost={() => setPage({ number: page.number + 1, document: latest.current })}
    />
  );
}
