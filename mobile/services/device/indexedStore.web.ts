import { createStore, type UseStore } from 'idb-keyval';

const ENTRIES = 'entries';

/** An idb-keyval store whose writes complete only once flushed to disk, which is not the browsers' default. */
export function createDurableStore(name: string): UseStore {
  const relaxed = createStore(name, ENTRIES);
  return (mode, work) =>
    relaxed('readonly', ({ transaction }) =>
      work(transaction.db.transaction(ENTRIES, mode, { durability: 'strict' }).objectStore(ENTRIES)),
    );
}
