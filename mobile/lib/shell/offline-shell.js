// A phone has the whole app installed, so there is nothing to keep for it.
export function registerOfflineShell() {}

export const useIsAppSaved = () => true;
