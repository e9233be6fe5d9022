import { useEffect, useState } from 'react';

import type { Report } from '../../report/report';
import { database, useAppStore } from '../../state/appStore';
import { loadReport } from '../../storage/reports';

/** Follows a saved report through its corrections. */
export function useReport(id: string): Report | 'loading' | 'failed' {
  const version = useAppStore((state) => state.reportsVersion);
  const [report, setReport] = useState<Report | 'loading' | 'failed'>('loading');
  useEffect(() => {
    // A report that was just deleted stays on screen as that slides away.
    const keepOrFail = (): void => setReport((shown) => (shown === 'loading' ? 'failed' : shown));
    loadReport(database(), id).then(setReport, keepOrFail);
  }, [id, version]);
  return report;
}
