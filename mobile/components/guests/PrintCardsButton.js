import { useTranslation } from 'react-i18next';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePrintCards } from '@/hooks/guests/usePrintCards';
import { explain } from '@/lib/language/explain';

/** Prints the cards of `guests`, who are of one day. The other props are `Button`'s. */
export const PrintCardsButton = ({ dayId, guests, ...button }) => {
  const { t } = useTranslation();
  const print = usePrintCards(dayId);
  const areTooMany = guests.length > LIMITS.printedCards;
  return (
    <>
      <Button
        label={t('guests.print', { count: guests.length })}
        icon="print-outline"
        variant="secondary"
        disabled={areTooMany}
        busy={print.isPending}
        onPress={() => print.mutate(guests)}
        {...button}
      />
      {areTooMany && <Notice>{t('guests.printLimit', { count: LIMITS.printedCards })}</Notice>}
      {print.error && <Notice tone="bad">{explain(print.error, t)}</Notice>}
    </>
  );
};
