import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState, UnreadState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { SharePdfButton } from '../report/SharePdfButton';
import type { NamedReport } from '../report/shareReport';
import { useVaultQuery } from '../vault/useVault';
import type { Vault } from '../vault/vault';
import type { BriefChoices } from './choices';
import { briefReport } from './document/briefReport';
import { isBlank, readBrief } from './readBrief';

function Paper({ report }: { report: NamedReport }) {
  const { PdfPreview } = useServices();
  return (
    <View style={[styles.paper, { borderColor: useColors().hairline }]}>
      <PdfPreview label="Your brief" html={report.page.markup} />
    </View>
  );
}

function NothingInIt() {
  const { goBack } = useNavigation();
  return (
    <EmptyState
      icon={FileText}
      title="Nothing in it yet"
      message="Choose more days, or write a line about what you want to bring up. One is enough."
    >
      <Button label="Change what goes in" variant="outlined" onPress={goBack} />
    </EmptyState>
  );
}

export function BriefPreviewScreen({ route: { params } }: StaticScreenProps<BriefChoices>) {
  const { locale } = useServices();

  async function makeReport(vault: Vault): Promise<NamedReport | null> {
    const brief = await readBrief(vault, params);
    return isBlank(brief) ? null : briefReport(brief, locale.uses24HourClock);
  }
  // Read once, so that nothing which syncs in later is shared without being seen.
  const query = useVaultQuery(['brief', params], makeReport, { readsOnce: true });
  const report = query.data;

  const footer = report && (
    <>
      <Text variant="caption" color="textMuted" align="center">
        Anyone who has the PDF can read it.
      </Text>
      <SharePdfButton makeReport={() => report} />
    </>
  );
  return (
    <Screen isBare={Boolean(report)} footer={footer}>
      {report === undefined && <UnreadState query={query} />}
      {report === null && <NothingInIt />}
      {report && <Paper report={report} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    marginHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
