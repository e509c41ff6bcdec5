/** A phone app has no page to close or reload, and no address bar. */
export function useBrowserHold() {}
