import type { Services } from '../../services';
import type { Html } from './html';

/** `name` is the file's name without its ending, and is seen by whoever receives it. */
export type NamedReport = { name: string; page: Html };

/** Makes the PDF on the phone and opens the share sheet, which then disposes of the file. */
export async function shareReport(
  { files, pdf, sharing }: Pick<Services, 'files' | 'pdf' | 'sharing'>,
  memberId: string,
  { name, page }: NamedReport,
): Promise<void> {
  const path = `${files.cacheFolderOf(memberId)}/reports/${name}.pdf`;
  try {
    await pdf.write(path, page.markup);
    await sharing.shareFile(path);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
