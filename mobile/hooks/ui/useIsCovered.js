import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenSheets = create(() => ({ ids: [] }));

/** Whether a sheet that `isOpen` lies under one that opened later. */
export function useIsCovered(isOpen) {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isOpen]);
  return useOpenSheets(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
}
