/** Records with an `id`, each under a key of its own, so that two tabs never overwrite each other's. */
export function createRecords(storage, prefix) {
  const keyOf = (id) => `${prefix}/${id}`;
  return {
    async load() {
      const keys = await keysUnder(storage, prefix);
      const values = await Promise.all(keys.map((key) => storage.getItem(key)));
      return values.filter(Boolean).map((value) => JSON.parse(value));
    },
    save: (record) => succeeds(storage.setItem(keyOf(record.id), JSON.stringify(record))),
    remove: (ids) => succeeds(storage.multiRemove(ids.map(keyOf))),
  };
}

export const keysUnder = async (storage, folder) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));

/** Whether a write went through. A full disk must not stop the gate, so it is an answer and not an error. */
export const succeeds = (write) =>
  write.then(
    () => true,
    () => false,
  );
