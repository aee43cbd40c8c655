import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { createReportStore } from '../services/reports/createReportStore.js';
import { useAdapters } from './AdaptersContext.js';

const ReportsContext = createContext(null);

export function ReportsProvider({ children }) {
  const adapters = useAdapters();
  const [store] = useState(() => createReportStore(adapters));

  useEffect(() => {
    store.loadReports();
  }, [store]);

  return <ReportsContext value={store}>{children}</ReportsContext>;
}

export function useReportStore() {
  return useContext(ReportsContext);
}

/** Returns the store's current `{ status, reports, unreadableCount }`. */
export function useReports() {
  const { subscribe, getState } = useReportStore();
  return useSyncExternalStore(subscribe, getState);
}
