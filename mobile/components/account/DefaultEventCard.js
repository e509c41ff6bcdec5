import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { QueryState } from '@/components/ui/QueryState';
import { toast } from '@/components/ui/Toast';
import { useEvents } from '@/hooks/events/useEvents';
import { useUpdateUser } from '@/hooks/account/useUser';
import { explain } from '@/lib/language/explain';

export const DefaultEventCard = ({ user }) => {
  const { t } = useTranslation();
  const query = useEvents();
  const { mutate, error } = useUpdateUser();
  const choose = (lastEventId) => mutate({ lastEventId }, { onSuccess: () => toast(t('account.defaultEvent.saved')) });
  return (
    <Card icon="home" title={t('account.defaultEvent.title')}>
      <QueryState
        query={query}
        skeleton={<ListSkeleton rows={1} />}
        empty={<Text className="text-base text-label">{t('account.defaultEvent.none')}</Text>}
      >
        {(events) => (
          <Picker
            label={t('account.defaultEvent.label')}
            hint={t('account.defaultEvent.hint')}
            error={error && explain(error, t)}
            options={events.map(({ id, title }) => ({ value: id, label: title }))}
            value={user.lastEventId}
            onChange={choose}
          />
        )}
      </QueryState>
    </Card>
  );
};
