import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useAppSelector } from '../../../hooks/useStore';
import type { RollCallEntry } from '../../../redux/api';
import {
  selectChecklistSiteId,
  selectCheckTimes,
  type CheckTimes,
} from '../../../redux/slices/checklistSlice';
import { selectRollCallSnapshot } from '../../../redux/slices/rollCallSlice';
import { joinDetails } from '../../../utils/joinDetails';

export interface Checklist {
  /** Undefined until a list has been loaded on this phone. */
  loadedAtMs: number | undefined;
  siteId: string | undefined;
  /** Those clocked in at the site, by name. */
  entries: RollCallEntry[];
  missing: RollCallEntry[];
  safe: RollCallEntry[];
  checkTimes: CheckTimes;
  /** An entry's site while several are listed together. */
  getSiteName(entry: RollCallEntry): string | undefined;
  /** The state as plain text, with the missing first. */
  formatReport(): string;
}

export function useChecklist(nowMs: number): Checklist {
  const { t, i18n } = useTranslation('rollCall');
  const { formatDateTime } = useDateFormat();
  const { org, sites } = useAccount();
  const snapshot = useAppSelector(selectRollCallSnapshot);
  const siteId = useAppSelector(selectChecklistSiteId);
  const checkTimes = useAppSelector(state => selectCheckTimes(state, nowMs));

  const entries = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return (snapshot?.entries ?? [])
      .filter(entry => !siteId || entry.siteId === siteId)
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [snapshot, siteId, i18n.language]);
  const missing = entries.filter(entry => !(entry.employeeId in checkTimes));
  const safe = entries.filter(entry => entry.employeeId in checkTimes);

  const findSiteName = (id: string | undefined): string | undefined =>
    sites.find(site => site.id === id)?.name;

  function getSiteName(entry: RollCallEntry): string | undefined {
    return !siteId && sites.length > 1 ? findSiteName(entry.siteId) : undefined;
  }

  function formatGroup(title: string, group: RollCallEntry[]): string {
    const lines = group.map(
      entry => `- ${joinDetails(entry.name, entry.code, getSiteName(entry))}`,
    );
    return [`${title} (${group.length})`, ...lines].join('\n');
  }

  function formatReport(): string {
    const heading = [
      joinDetails(t('title'), org.name, findSiteName(siteId)),
      formatDateTime(Date.now()),
      snapshot && t('asOf', { time: formatDateTime(snapshot.loadedAtMs) }),
    ];
    return [
      heading.join('\n'),
      formatGroup(t('missing'), missing),
      formatGroup(t('safe'), safe),
    ].join('\n\n');
  }

  return {
    loadedAtMs: snapshot?.loadedAtMs,
    siteId,
    entries,
    missing,
    safe,
    checkTimes,
    getSiteName,
    formatReport,
  };
}
