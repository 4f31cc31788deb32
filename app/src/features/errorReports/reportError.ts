import type { ErrorReport } from '@self-care/domain/api/errorReport';
import { Platform } from 'react-native';
import { createApi } from '../../api/api';
import { postErrorReport } from '../../api/errorReportApi';
import type { Services } from '../../services';
import { framesOf } from './framesOf';

/** Sends no token, so that a report is tied to nobody. One that cannot be sent is dropped. */
export async function reportError(
  { server, appVersion }: Pick<Services, 'server' | 'appVersion'>,
  code: ErrorReport['code'],
  thrown: unknown,
): Promise<void> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const report: ErrorReport = { code, platform, appVersion, frames: framesOf(thrown) };
  await postErrorReport(createApi(server), report).catch(() => undefined);
}
