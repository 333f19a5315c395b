import { useDeferredValue, useMemo } from 'react';
import {
  EmployeeSearch,
  type SearchableEmployee,
} from '../services/employees/employee-search';

/** The items that match `query`. The result may lag a keystroke, so typing never waits for it. */
export function useEmployeeSearch<Item extends SearchableEmployee>(
  items: readonly Item[] | undefined,
  query: string,
): Item[] {
  const search = useMemo(() => new EmployeeSearch(items ?? []), [items]);
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => search.findMatches(deferredQuery),
    [search, deferredQuery],
  );
}
