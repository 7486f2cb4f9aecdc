import type { ReportFile } from '@roamwell/contracts/healthRecords';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ReportExporter } from './reportExporter.types';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
/** In points. iOS ignores the page's own `@page` margins. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'reports');
}

/** The receiving app can read a shared file after `shareAsync` resolves, so files stay until here. */
async function deleteReports(): Promise<void> {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) outputDirectory.delete();
}

function prepareOutputFile(fileName: string): File {
  getOutputDirectory().create({ idempotent: true });
  const file = new File(getOutputDirectory(), fileName);
  if (file.exists) file.delete();
  return file;
}

async function sharePdf({ fileName, content }: ReportFile): Promise<void> {
  const { uri } = await printToFileAsync({ html: content, margins: PAGE_MARGINS });
  const file = prepareOutputFile(fileName.replace(/\.html$/, '.pdf'));
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function shareCsv({ fileName, mimeType, content }: ReportFile): Promise<void> {
  const file = prepareOutputFile(fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: 'public.comma-separated-values-text' });
}

export const reportExporter: ReportExporter = {
  exportMethod: 'share',
  printReport: ({ content }) =>
    printAsync({ html: content, margins: PAGE_MARGINS }).catch((error: { code?: string }) => {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }),
  exportReport: (report) => (report.mimeType === 'text/html' ? sharePdf(report) : shareCsv(report)),
  deleteReports,
};
