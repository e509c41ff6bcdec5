import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { useSends } from '@/hooks/messages/useSends';
import { SendRow } from './SendRow';

const PAGE = 20;

/** Every send of the day that was queued, newest first. */
export const SendHistory = ({ event, day }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const query = useSends(day.id);
  const sends = query.data?.filter(({ queuedAt }) => queuedAt);
  return (
    <Section title={t('invitations.history')}>
      <QueryState
        query={{ ...query, data: sends }}
        skeleton={<ListSkeleton rows={2} />}
        empty={<Text className="text-base text-label">{t('invitations.noHistory')}</Text>}
      >
        {() => (
          <RowGroup>
            {sends.slice(0, shown).map((send) => (
              <SendRow key={send.id} event={event} day={day} send={send} />
            ))}
            {sends.length > shown && (
              <Button variant="quiet" label={t('messages.showOlder')} onPress={() => setShown(shown + PAGE)} />
            )}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
};
