import { CoreEditorActionType, EditorMessageType } from '@10play/tentap-editor';
import { plainTextOf, type RichText, richText } from '@self-care/domain/vault/richText';

/** Not the library's `getJSON`, which keeps every answer in memory until the app closes. */
const ASK_FOR_DOCUMENT = JSON.stringify({
  type: EditorMessageType.Action,
  payload: { type: CoreEditorActionType.GetJSON, payload: { messageId: 'document' } },
});

type PageMessage = { type: CoreEditorActionType; payload?: { content?: unknown } };

type Reactions = {
  send(message: string): void;
  onReady(): void;
  onChange(document: RichText): void;
  onFail(): void;
  /** The page has loaded again by itself, and so holds the document as it was at first. */
  onStale(): void;
};

/** Believes nothing from the page until it has handed back the words that it was given. */
export function createPageListener(given: RichText): (data: string, react: Reactions) => void {
  let lastJson: string | null = null;
  let hasChanged = false;

  function receive(content: unknown, react: Reactions): void {
    const { data: document } = richText.safeParse(content);
    if (!document) return react.onFail();
    const json = JSON.stringify(document);

    if (lastJson === null) {
      // The page swaps a document that it cannot read for an empty one, without a word.
      if (plainTextOf(document) !== plainTextOf(given)) return react.onFail();
      lastJson = json;
      return react.onReady();
    }
    if (json === lastJson) return;
    lastJson = json;
    hasChanged = true;
    react.onChange(document);
  }

  return (data, react) => {
    const { type, payload }: PageMessage = JSON.parse(data);
    if (type === CoreEditorActionType.SendJSONToNative) return receive(payload?.content, react);
    if (type === CoreEditorActionType.ContentUpdate) return react.send(ASK_FOR_DOCUMENT);
    if (type !== CoreEditorActionType.EditorReady) return;

    lastJson = null;
    if (hasChanged) react.onStale();
    else react.send(ASK_FOR_DOCUMENT);
  };
}
