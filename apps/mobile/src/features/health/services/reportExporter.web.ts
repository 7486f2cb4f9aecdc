import type { ReportFile } from '@roamwell/contracts/healthRecords';

import type { ReportExporter } from './reportExporter.types';

/** Safari reads the URL only after the user has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** `print()` returns early in mobile browsers, so the frame stays until the next report. */
let printFrame: HTMLIFrameElement | undefined;

async function printReport({ content }: ReportFile): Promise<void> {
  printFrame?.remove();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  // The server's Content Security Policy refuses a blob: frame, but allows `srcdoc`.
  frame.srcdoc = content;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

async function downloadReport({ fileName, mimeType, content }: ReportFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const reportExporter: ReportExporter = {
  exportMethod: 'download',
  printReport,
  exportReport: downloadReport,
  deleteReports: async () => printFrame?.remove(),
};
