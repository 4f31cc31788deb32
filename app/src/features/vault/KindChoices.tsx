import type { EntryType } from '@self-care/domain/vault/entryContent';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Rings } from '../../ui/Rings';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/useRoom';
import { ENTRY_TYPES, KINDS } from './kinds';

type ChoiceProps = { type: EntryType; onPress(): void };

function KindRow({ type, onPress }: ChoiceProps) {
  const { icon, name, invitation } = KINDS[type];
  return <ListRow icon={icon} title={name} detail={invitation} trailing={null} onPress={onPress} />;
}

function KindCard({ type, onPress }: ChoiceProps) {
  const { icon, name, invitation } = KINDS[type];
  return (
    <Card onPress={onPress}>
      <Row gap={16}>
        <Rings size={64}>
          <Icon icon={icon} color="primary" size={20} />
        </Rings>
        <Stack gap={4} fills>
          <Text variant="heading">{name}</Text>
          <Text color="textMuted">{invitation}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** A small phone gets rows, so that all four are in view. */
export function KindChoices({ onChoose }: { onChoose(type: EntryType): void }) {
  const isNarrow = useIsNarrow();
  const Choice = isNarrow ? KindRow : KindCard;
  const choices = ENTRY_TYPES.map((type) => (
    <Choice key={type} type={type} onPress={() => onChoose(type)} />
  ));
  return isNarrow ? <List>{choices}</List> : <Stack gap={12}>{choices}</Stack>;
}
