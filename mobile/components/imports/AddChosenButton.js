import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** Adds the `count` guests of an import. */
export const AddChosenButton = ({ count, ...button }) => {
  const { t } = useTranslation();
  return <Button label={t('paste.add', { count })} disabled={count === 0} {...button} />;
};
