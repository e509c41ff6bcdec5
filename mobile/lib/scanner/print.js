import { printAsync } from 'expo-print';

/** Opens the system's print dialog on a page of HTML. */
export const printPage = (html) =>
  printAsync({ html }).catch((error) => {
    // iOS reports a dialog that was closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
