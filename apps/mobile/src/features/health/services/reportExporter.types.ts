import type { ReportFile } from '@roamwell/contracts/healthRecords';

export type ReportExporter = {
  /** What `exportReport` does on this platform. */
  exportMethod: 'share' | 'download';
  /** Opens the system's print dialog for an HTML report. Cancelling it is not an error. */
  printReport: (report: ReportFile) => Promise<void>;
  exportReport: (report: ReportFile) => Promise<void>;
  /** Deletes the copies that printing and exporting leave in the app. */
  deleteReports: () => Promise<void>;
};
