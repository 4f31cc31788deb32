import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { FrameworkBadge } from '../FrameworkBadge';
import type { ListedModule } from '../store/browseQueries';
import { countOf } from '../wording';

function describeStanding({ finishedCount, lessonCount, isKept }: ListedModule): string {
  const parts = [];
  if (finishedCount === lessonCount) parts.push('Finished');
  else if (finishedCount > 0) parts.push(`${finishedCount} of ${lessonCount} finished`);
  if (isKept) parts.push('On this phone');
  return parts.join(' · ');
}

export function ModuleCard({ module }: { module: ListedModule }) {
  const navigation = useNavigation();
  const standing = describeStanding(module);
  return (
    <Card gap={8} onPress={() => navigation.navigate('Module', { moduleId: module.id })}>
      <FrameworkBadge
        framework={module.framework}
        detail={`${countOf(module.lessonCount, 'lesson')} · ${module.minutes} min`}
      />
      <Text variant="heading">{module.title}</Text>
      <Text color="textMuted">{module.summary}</Text>
      {standing !== '' && (
        <Text variant="caption" color="primary">
          {standing}
        </Text>
      )}
    </Card>
  );
}
