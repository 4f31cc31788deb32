import type { RichEditorProps } from '@self-care/app/src/device/editor/editorProps';
import type { PdfPreviewProps } from '@self-care/app/src/device/PdfPreview';
import { useColors } from '@self-care/app/src/ui/theme';
import { GUTTER, typeStyles } from '@self-care/app/src/ui/tokens';
import { useEffect, useEffectEvent } from 'react';
import { TextInput } from 'react-native';
import { plainTextOf, richTextOf } from '../../domain/src/vault/richText';

const box = { ...typeStyles.body, flex: 1, paddingHorizontal: GUTTER, outlineWidth: 0 };

/** A text box, so editing here drops an entry's formatting. */
export function RichEditor({
  initialDocument,
  label,
  placeholder,
  autoFocus,
  onReady,
  onChange,
}: RichEditorProps) {
  const colors = useColors();
  const start = useEffectEvent(onReady);
  useEffect(() => void start(), []);

  return (
    <TextInput
      multiline
      aria-label={label}
      autoFocus={autoFocus}
      placeholder={placeholder}
      placeholderTextColor={colors.textMuted}
      defaultValue={plainTextOf(initialDocument)}
      onChangeText={(text) => onChange(richTextOf(text))}
      style={[box, { color: colors.text, outlineStyle: 'solid' }]}
    />
  );
}

export function PdfPreview({ html, label }: PdfPreviewProps) {
  const paper = { flex: 1, border: 0, background: 'white' };
  return <iframe sandbox="" title={label} srcDoc={html} style={paper} />;
}
