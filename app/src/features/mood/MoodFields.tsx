import { MAX_NOTE_LENGTH, MAX_TAG_LENGTH } from '@self-care/domain/records/moodEntry';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { WordPicker } from '../../ui/WordPicker';
import { useLocalQuery } from '../../useLocalQuery';
import { EnergyPicker } from './EnergyPicker';
import type { MoodDraft } from './moodDraft';
import { MoodPicker } from './MoodPicker';
import { listRecentTags } from './moodStorage';

const COMMON_TAGS = ['work', 'sleep', 'family', 'friends', 'health', 'money', 'outdoors', 'alone'];

type Props = { draft: MoodDraft; onChange(changes: Partial<MoodDraft>): void };

export function MoodFields({ draft, onChange }: Props) {
  const recentTags = useLocalQuery(['recentTags'], listRecentTags).data ?? [];

  return (
    <>
      <MoodPicker chosen={draft.mood} onChoose={(mood) => onChange({ mood })} />
      <Section title="Energy">
        <EnergyPicker chosen={draft.energy} onChange={(energy) => onChange({ energy })} />
      </Section>
      <Section title="What’s part of it?">
        <WordPicker
          suggestions={[...COMMON_TAGS, ...recentTags]}
          chosen={draft.tags}
          onChange={(tags) => onChange({ tags })}
          own={{
            label: 'A tag of your own',
            limit: MAX_TAG_LENGTH,
            value: draft.typedTag,
            onChangeText: (typedTag) => onChange({ typedTag }),
          }}
        />
      </Section>
      <TextField
        label="Note"
        placeholder="A few words, if you like"
        multiline
        limit={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
