const READ_TRIES = 3;

/** Records with an `id`, each under a key of its own, so that two tabs never overwrite each other's. */
export function createRecords(storage, prefix, format) {
  const keyOf = (id) => `${prefix}/${id}`;
  let isAllRead = false;
  return {
    /** Those that can be read now. A damaged one is passed over, and left where it is. */
    async load() {
      let hasFailed = false;
      const orElse = (fallback) => () => ((hasFailed = true), fallback);
      const keys = await keysUnder(storage, prefix).catch(orElse([]));
      const texts = await Promise.all(keys.map((key) => readItem(storage, key).catch(orElse(null))));
      isAllRead = !hasFailed;
      return texts.map(format.read).filter(Boolean);
    },
    /** False while another `load` may find more. */
    isAllRead: () => isAllRead,
    save: (record) => succeeds(storage.setItem(keyOf(record.id), format.write(record))),
    remove: (ids) => succeeds(storage.multiRemove(ids.map(keyOf))),
  };
}

const tried = (read, triesLeft = READ_TRIES) =>
  triesLeft > 1 ? read().catch(() => tried(read, triesLeft - 1)) : read();

export const readItem = (storage, key) => tried(() => storage.getItem(key));

export const keysUnder = async (storage, folder) =>
  (await tried(() => storage.getAllKeys())).filter((key) => key.startsWith(`${folder}/`));

/** Whether a write went through. A full disk must not stop the gate, so it is an answer and not an error. */
export const succeeds = (write) =>
  write.then(
    () => true,
    () => false,
  );
