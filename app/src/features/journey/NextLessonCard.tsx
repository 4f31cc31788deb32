import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Icon } from '../../ui/Icon';
import { PictureCard } from '../../ui/PictureCard';
import { Rings } from '../../ui/Rings';
import { useLocalQuery } from '../../useLocalQuery';
import { FRAMEWORKS } from '../library/frameworks';
import { useCanWrite } from '../subscription/useAccess';
import { readJourney } from './readJourney';

type Offer = { caption: string; title: string; detail: string; onPress(): void };

function OfferCard(offer: Offer) {
  const picture = (
    <Rings size={76}>
      <Icon icon={BookOpen} color="primary" />
    </Rings>
  );
  return <PictureCard tone="tint" picture={picture} {...offer} />;
}

/** For Today. Its one read is `readJourney`. */
export function NextLessonCard() {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const journey = useLocalQuery(['journey'], readJourney);
  const next = journey.data?.steps.find(({ status }) => status === 'available');

  if (journey.isPending) return null;
  if (!journey.data || !canWrite) {
    return (
      <OfferCard
        caption="Your Journey"
        title="Short lessons, one at a time"
        detail="See where your path leads"
        onPress={() => navigation.navigate('Home', { screen: 'Journey' })}
      />
    );
  }
  if (!next) {
    return (
      <OfferCard
        caption="Your Journey"
        title="You’ve walked the whole path"
        detail="The Library has more, whenever you want it"
        onPress={() => navigation.navigate('Library')}
      />
    );
  }

  const { moduleId, lessonId } = next;
  return (
    <OfferCard
      caption={next.isStarted ? 'Carry on reading' : 'Your next lesson'}
      title={next.title}
      detail={`${FRAMEWORKS[next.framework].badge} · ${next.minutes} min`}
      onPress={() => navigation.navigate('Lesson', { moduleId, lessonId })}
    />
  );
}
