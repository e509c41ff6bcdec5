import { useMutation } from '@tanstack/react-query';
import { sortedByName } from '@/lib/guests/guest-filters';
import { api } from '@/lib/remote/api';
import { printPage } from '@/lib/scanner/print';

const CARDS_TIMEOUT_MS = 60_000;

/** Takes guests, and opens the print dialog on their cards, from A to Z so that one can be found in the pile. */
export const usePrintCards = (dayId) =>
  useMutation({
    async mutationFn(guests) {
      const guestIds = sortedByName(guests).map(({ id }) => id);
      const { html } = await api.post(`/days/${dayId}/cards/print`, { guestIds }, { timeout: CARDS_TIMEOUT_MS });
      await printPage(html);
    },
  });
