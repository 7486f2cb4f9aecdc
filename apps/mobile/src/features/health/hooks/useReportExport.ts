import { healthRecordEndpoints, type ReportQuery } from '@roamwell/contracts/healthRecords';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';

import { reportExporter } from '../services/reportExporter';

export type ReportAction = 'print' | ReportQuery['format'];

export function useReportExport(dogId: string): UseMutationResult<void, Error, ReportAction> {
  return useMutation({
    async mutationFn(action) {
      const report = await callApi(healthRecordEndpoints.getHealthReport, {
        params: { id: dogId },
        query: { format: action === 'print' ? 'html' : action },
      });
      await (action === 'print'
        ? reportExporter.printReport(report)
        : reportExporter.exportReport(report));
    },
  });
}
