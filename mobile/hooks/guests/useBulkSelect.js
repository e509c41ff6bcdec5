import { useCallback, useState } from 'react';

function marked(ids, rows, selected) {
  const next = new Set(ids);
  for (const { id } of rows) next[selected ? 'add' : 'delete'](id);
  return next;
}

/** Which rows of a list are ticked. `ids` is null until selecting starts. */
export function useBulkSelect() {
  const [ids, setIds] = useState(null);
  return {
    ids,
    start: () => setIds(new Set()),
    stop: () => setIds(null),
    mark: (rows, selected) => setIds((current) => marked(current, rows, selected)),
    toggle: useCallback((row) => setIds((current) => marked(current, [row], !current.has(row.id))), []),
  };
}
