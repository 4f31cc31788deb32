import { Card } from '../../../../ui/Card';
import { Checkbox } from '../../../../ui/Checkbox';
import { Points } from '../../../../ui/Points';
import { Section } from '../../../../ui/Section';
import { Text } from '../../../../ui/Text';
import { consentPoints } from '../../../guide/consentPoints';

type Props = { provider: string; isAgreed: boolean; onChange(isAgreed: boolean): void };

/** The same words as the guide's own first screen, above the box, so that they are read first. */
export function GuideAgreement({ provider, isAgreed, onChange }: Props) {
  return (
    <Section
      title="Use the guide again?"
      hint="You agreed to this before. Your conversations come back either way."
    >
      <Card gap={20}>
        <Points points={consentPoints(provider)} />
        <Checkbox label="I agree to use the guide" isChecked={isAgreed} onChange={onChange}>
          <Text variant="caption" color="textMuted">
            You can withdraw this in Settings. The rest of the app works without it.
          </Text>
        </Checkbox>
      </Card>
    </Section>
  );
}
