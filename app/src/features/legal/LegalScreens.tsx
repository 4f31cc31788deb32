import {
  type LegalDocument,
  type LegalSection,
  whoWeAre,
} from '@self-care/domain/legal/legalDocument';
import { privacyPolicy } from '@self-care/domain/legal/privacyPolicy';
import { terms } from '@self-care/domain/legal/terms';
import { useMutation } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAccount } from '../subscription/useAccess';

function Passage({ heading, paragraphs }: LegalSection) {
  return (
    <Section title={heading}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Section>
  );
}

/** The names come with the account, so before sign-in only the server's own page has them. */
function WhoWeAre({ webPath }: { webPath: string }) {
  const { links, server } = useServices();
  const account = useAccount().data;
  const openPage = useMutation({ mutationFn: () => links.open(server.url + webPath) });

  if (account) return <Passage {...whoWeAre(account)} />;
  return (
    <Section
      title="Who we are"
      hint="The copy on our website names who runs Self Care and the guide’s AI model, and says how to write to us."
    >
      <Button label="Open the website" icon={Globe} variant="outlined" onPress={openPage.mutate} />
    </Section>
  );
}

function LegalScreen({ document, webPath }: { document: LegalDocument; webPath: string }) {
  const [opening, ...rest] = document.sections;
  return (
    <Screen title={document.title}>
      <Stack gap={32}>
        <Card tone="tint">{opening && <Passage {...opening} />}</Card>
        {rest.map((section) => (
          <Passage key={section.heading} {...section} />
        ))}
        <WhoWeAre webPath={webPath} />
      </Stack>
    </Screen>
  );
}

export function PrivacyPolicyScreen() {
  return <LegalScreen document={privacyPolicy} webPath="/privacy" />;
}

export function TermsScreen() {
  return <LegalScreen document={terms} webPath="/terms" />;
}
