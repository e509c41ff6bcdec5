import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { COLORS } from '@/constants/colors';
import { useExport } from '@/hooks/export/useExport';
import { explain } from '@/lib/language/explain';
import { languageOf } from '@/lib/words';

export const ExportRow = ({ event, day }) => {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useExport(event, day);
  return (
    <ListRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t(isPending ? 'export.working' : 'export.holds')}
      right={isPending && <ActivityIndicator aria-hidden color={COLORS.brand} />}
      disabled={isPending}
      onPress={() => mutate(languageOf(t))}
    >
      {error && <Notice tone="bad">{explain(error, t)}</Notice>}
    </ListRow>
  );
};
