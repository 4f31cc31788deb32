import type { Level } from '@self-care/domain/records/moodEntry';
import { useWindowDimensions } from 'react-native';
import { LevelPicker } from './LevelPicker';
import { MoodFace } from './MoodFace';
import { MOODS } from './moodScale';

const NARROW_SCREEN = 375;

type Props = { chosen?: Level; onChoose(mood: Level): void; disabled?: boolean };

export function MoodPicker({ chosen, onChoose, disabled }: Props) {
  const faceSize = useWindowDimensions().width < NARROW_SCREEN ? 46 : 56;
  return (
    <LevelPicker
      role={chosen ? 'radio' : 'button'}
      chosen={chosen}
      onChoose={onChoose}
      nameOf={(mood) => MOODS[mood].name}
      pictureOf={(mood) => <MoodFace mood={mood} size={faceSize} />}
      disabled={disabled}
    />
  );
}
