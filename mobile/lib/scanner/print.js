import { printAsync } from 'expo-print';

// In points. iOS ignores the page's own margins, and would print on US Letter, edge to edge.
const MARGIN = 40;
const A4 = { width: 595, height: 842, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };

/** Opens the system's print dialog on a page of HTML. */
export const printPage = (html) =>
  printAsync({ html, ...A4 }).catch((error) => {
    // iOS reports a dialog that was closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
