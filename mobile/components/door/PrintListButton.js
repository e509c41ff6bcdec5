import { useMutation } from '@tanstack/react-query';
import { formatLocal } from '@karibu/rules/local-time.js';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useGuests } from '@/hooks/guests/useGuests';
import { printableList } from '@/lib/scanner/printable-list';
import { printPage } from '@/lib/scanner/print';

/** Prints the day's list for when every battery is flat. Offline it prints the saved list, which says how old it is. */
export const PrintListButton = ({ event, day }) => {
  const { data: guests, dataUpdatedAt, isFetching, isFetchedAfterMount } = useGuests(day.id);
  const print = useMutation({
    mutationFn: () => {
      const asOf = formatLocal(dataUpdatedAt, event.timeZone, 'd MMM yyyy, HH:mm');
      return printPage(printableList({ title: `${event.title}: ${day.label}`, guests, asOf }));
    },
  });
  const isUpdating = isFetching && !isFetchedAfterMount;
  return (
    <>
      {print.isError && <Notice tone="bad">The list could not be printed. {print.error.message}</Notice>}
      {!guests && !isFetching && <Notice>Printing needs the guest list, which is not on this device yet.</Notice>}
      <Button
        label="Print list"
        icon="print-outline"
        variant="secondary"
        disabled={!guests?.length}
        busy={isUpdating}
        onPress={print.mutate}
      />
    </>
  );
};
