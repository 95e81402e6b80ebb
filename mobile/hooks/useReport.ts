import { useQuery } from '@tanstack/react-query';

import { loadReport } from '@/services/report/loadReport';
import { reportFileName, reportHtml } from '@/services/report/reportHtml';

import { useSession } from './useSession';

/** Made once for each visit, so that what is shared is what was previewed. */
export function useReport(auditId: string) {
  const session = useSession();
  return useQuery({
    queryKey: ['report', auditId],
    queryFn: async ({ signal }) => {
      const report = await loadReport(session, auditId, signal);
      return { html: reportHtml(report), fileName: reportFileName(report) };
    },
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
