import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/States';
import { Fetching } from '../library/Fetching';
import { refreshCatalogue } from '../library/store/catalogue';
import { keepModule } from '../library/store/keptModules';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { useCanWrite } from '../subscription/useAccess';

const TITLE = 'This lesson isn’t on this phone';

function KeptLessonsButton() {
  const { navigate } = useNavigation();
  return (
    <Button
      label="See what’s on this phone"
      variant="outlined"
      onPress={() => navigate('Shelf', { isKept: true })}
    />
  );
}

export function MissingLesson({ moduleId }: { moduleId: string }) {
  const { files } = useServices();
  const member = useMember();

  // The catalogue too, which is how the phone learns that the lesson has just been withdrawn.
  async function fetchLesson(): Promise<void> {
    await Promise.all([keepModule(member, files, moduleId), refreshCatalogue(member)]);
  }

  if (!useCanWrite()) {
    return (
      <>
        <EmptyState
          icon={BookOpen}
          title={TITLE}
          message="The lessons that are here already stay open to read."
        >
          <KeptLessonsButton />
        </EmptyState>
        <ReadOnlyNotice />
      </>
    );
  }
  return (
    <Fetching
      fetch={fetchLesson}
      title={TITLE}
      offlineMessage="It will open as soon as you’re online. After that it works without a connection."
    >
      <KeptLessonsButton />
    </Fetching>
  );
}
