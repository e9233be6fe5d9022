import { useCallback, useEffect, useState } from 'react';

import type { ReportSummary } from '../../report/summary';
import { database, useAppStore } from '../../state/appStore';
import { listReports, type ListFilter } from '../../storage/reportList';

const PAGE_ROWS = 20;
const PAGES_HELD = 3;

export interface RowWindow {
  filter: ListFilter;
  /** The place in the whole list of the first row held. */
  offset: number;
  rows: ReportSummary[];
}

interface ReportPages {
  /** Null until the first rows arrive. */
  window: RowWindow | null;
  hasFailed: boolean;
  /** Moves the rows held to around this one. */
  showFrom(index: number): void;
}

/** Holds only the rows around what is on screen, however long the list is. */
export function useReportPages(filter: ListFilter): ReportPages {
  const version = useAppStore((state) => state.reportsVersion);
  const [position, setPosition] = useState({ filter, page: 0 });
  const [window, setWindow] = useState<RowWindow | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const page = position.filter === filter ? position.page : 0;

  useEffect(() => {
    let isCurrent = true;
    const offset = Math.max(0, page - 1) * PAGE_ROWS;
    const limit = (page === 0 ? PAGES_HELD - 1 : PAGES_HELD) * PAGE_ROWS;
    listReports(database(), filter, offset, limit).then(
      (rows) => {
        if (!isCurrent) return;
        setHasFailed(false);
        // Rows past the window need not be remembered: scrolling on finds them again.
        setWindow({ filter, offset, rows });
        if (rows.length === 0 && page > 0) setPosition({ filter, page: 0 });
      },
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [filter, page, version]);

  const showFrom = useCallback(
    (index: number) => {
      const next = Math.floor(index / PAGE_ROWS);
      setPosition((now) =>
        now.filter === filter && now.page === next ? now : { filter, page: next },
      );
    },
    [filter],
  );
  return { window, hasFailed, showFrom };
}
