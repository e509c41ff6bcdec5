// Android reads back no value over about 2 MB and stores 6 MB in all. The rest is left to the door's rosters.
export const CACHE_BYTES = 1_600_000;
const SMALL_BYTES = 20_000;

// Raise this when screens come to count on a field that a day's saved answers lack.
const VERSION = 3;

// The lists of events and days outlive a release, since a gate with no signal finds its door by them.
const isUsable = ([{ version, queryKey }]) => version === VERSION || queryKey[0] !== 'day';

const packed = new WeakMap();

const isTable = (data) => Array.isArray(data) && data.length > 0 && data.every((row) => row?.constructor === Object);

// Field names are more than half of a guest list, so a list states them once.
function toTable(list) {
  const columns = [...new Set(list.flatMap(Object.keys))];
  return { columns, rows: list.map((row) => columns.map((column) => row[column])) };
}

const fromTable = ({ columns, rows }) =>
  rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));

// An unchanged answer keeps its identity, so a list is packed once however often it is polled.
function pack(data) {
  if (!packed.has(data)) {
    const json = JSON.stringify(isTable(data) ? { table: toTable(data) } : { value: data });
    packed.set(data, { json, bytes: new TextEncoder().encode(json).length });
  }
  return packed.get(data);
}

function entryFor({ queryKey, queryHash, meta, state }) {
  const head = JSON.stringify({ version: VERSION, queryKey, queryHash, meta, updatedAt: state.dataUpdatedAt });
  const { json, bytes } = pack(state.data);
  return { head, json, bytes: head.length + bytes + 4, updatedAt: state.dataUpdatedAt };
}

const isLarge = ({ bytes }) => Number(bytes > SMALL_BYTES);

/** The query cache as text within `CACHE_BYTES`: the small answers that the app starts on, then the newest lists. */
export function serializeCache({ clientState }) {
  const entries = clientState.queries
    .map(entryFor)
    .sort((a, b) => isLarge(a) - isLarge(b) || b.updatedAt - a.updatedAt);
  const kept = [];
  let room = CACHE_BYTES - '[]'.length;
  for (const { head, json, bytes } of entries) {
    if (bytes > room) continue;
    room -= bytes;
    kept.push(`[${head},${json}]`);
  }
  return `[${kept.join()}]`;
}

export function deserializeCache(text) {
  const entries = JSON.parse(text).filter(isUsable);
  const queries = entries.map(([{ queryKey, queryHash, meta, updatedAt }, { table, value }]) => ({
    queryKey,
    queryHash,
    meta,
    state: {
      data: table ? fromTable(table) : value,
      dataUpdatedAt: updatedAt,
      dataUpdateCount: 0,
      errorUpdateCount: 0,
      error: null,
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
    },
  }));
  // The cache as a whole never expires: each list says how old it is.
  return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
}
