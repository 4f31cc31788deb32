import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { Icon } from '../../ui/Icon';
import { PictureCard } from '../../ui/PictureCard';
import { Rings } from '../../ui/Rings';

export function BriefCard() {
  const navigation = useNavigation();
  return (
    <PictureCard
      caption="Before an appointment"
      title="A brief for therapy"
      detail="How things have been, on a page you can hand over."
      picture={
        <Rings size={76}>
          <Icon icon={FileText} color="primary" />
        </Rings>
      }
      onPress={() => navigation.navigate('Brief')}
    />
  );
}
