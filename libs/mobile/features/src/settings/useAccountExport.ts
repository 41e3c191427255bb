import { useObservable, usePlatform, useTransfers } from '@liasse/core';
import { useEffect, useState } from 'react';
import { AccountExporter, type ExportState } from './accountExporter';

/** Unmounting discards the export, which is not encrypted. */
export function useAccountExport(): { exporter: AccountExporter; state: ExportState } {
  const services = usePlatform();
  const transfers = useTransfers();
  const [exporter] = useState(() => new AccountExporter(services, transfers));
  useEffect(() => () => void exporter.discard(), [exporter]);
  return { exporter, state: useObservable(exporter.state) };
}
