import { useAccount } from './useAccount';

/** The name of one of the organisation's sites; undefined for an unknown id. */
export function useSiteName(siteId: string | undefined): string | undefined {
  return useAccount().sites.find(site => site.id === siteId)?.name;
}
