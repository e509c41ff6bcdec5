import { Button } from '@/components/ui/Button';
import { countOf } from '@/lib/words';

/** Adds the `count` guests of an import. */
export const AddChosenButton = ({ count, ...button }) => (
  <Button label={count > 0 ? `Add ${countOf(count, 'guest')}` : 'Add guests'} disabled={count === 0} {...button} />
);
