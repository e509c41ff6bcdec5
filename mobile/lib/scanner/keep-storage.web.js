/** Asks the browser not to erase the saved list and the unsent check-ins. It may refuse. */
export const keepStorage = () => void navigator.storage?.persist?.().catch(() => {});
