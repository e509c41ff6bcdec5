import { useMutation } from '@tanstack/react-query';
import { WORKBOOK_TYPE, workbookName } from '@karibu/rules/workbook.js';
import { saveFile } from '@/lib/export/save-file';
import { download } from '@/lib/remote/api';

const TIMEOUT_MS = 120_000;

/** Fetches the day's workbook, and hands it to the device. Takes the language of the file's name. */
export const useExport = (event, day) =>
  useMutation({
    async mutationFn(language) {
      const bytes = await download(`/days/${day.id}/export.xlsx`, WORKBOOK_TYPE, { timeout: TIMEOUT_MS });
      await saveFile({ name: workbookName(event, day, language), type: WORKBOOK_TYPE, bytes }).catch((cause) => {
        throw new Error('export.notSaved', { cause });
      });
    },
  });
