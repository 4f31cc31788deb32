import { plainTextOf, richTextOf } from '@self-care/domain/vault/richText';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import { useServices } from '../../app/src/services';
import { textOf } from './bytes';

/** A text box under the editor's label. `phone.editorPage` decides whether it starts. */
function RichEditor({ initialDocument, label, placeholder, onReady, onChange, onFail }) {
  const { editorPage } = useServices();
  const [starts] = useState(editorPage.starts);
  const [text, setText] = useState(plainTextOf(initialDocument));

  const start = useEffectEvent(() => {
    if (starts === 'ready') onReady();
    if (starts === 'failed') onFail();
  });
  useEffect(() => start(), []);

  function type(next) {
    setText(next);
    onChange(richTextOf(next));
  }

  if (starts !== 'ready') return null;
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={type}
    />
  );
}

/** Its test id is what the picture holds, such as "thumbnail of a beach". */
function Picture({ jpeg, label, style }) {
  return <View accessible role="img" aria-label={label} testID={textOf(jpeg)} style={style} />;
}

function PdfPreview({ html, label }) {
  return <Text aria-label={label}>{html}</Text>;
}

function AppleButton({ onPress }) {
  return <Pressable role="button" aria-label="Sign in with Apple" onPress={() => onPress()} />;
}

/** Kept apart from the other fakes, which also load where there is no React Native. */
export const fakeViews = { AppleButton, PdfPreview, Picture, RichEditor };
