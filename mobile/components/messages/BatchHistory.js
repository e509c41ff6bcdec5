import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { useBatches } from '@/hooks/messages/useMessages';
import { batchName, momentAt, totalOf } from '@/lib/messages/delivery';
import { progressPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { DeliveryLegend } from './DeliveryBar';

const PAGE = 20;

/** Every batch of the day, newest first, each opening its progress. */
export const BatchHistory = ({ event, day }) => {
  const [shown, setShown] = useState(PAGE);
  return (
    <Section title="History">
      <QueryState
        query={useBatches(day.id)}
        skeleton={<ListSkeleton rows={2} />}
        empty={<Text className="text-base text-label">Nothing has been sent yet. Every send will be kept here.</Text>}
      >
        {(batches) => (
          <>
            <RowGroup>
              {batches.slice(0, shown).map((batch) => (
                <ListRow
                  key={batch.id}
                  title={`${batchName(batch)} to ${countOf(totalOf(batch.counts), 'guest')}`}
                  subtitle={momentAt(batch.createdAt, event)}
                  onPress={() => router.push(progressPath(day, [batch.id]))}
                >
                  <DeliveryLegend counts={batch.counts} />
                </ListRow>
              ))}
            </RowGroup>
            {batches.length > shown && (
              <Button variant="quiet" label="Show older" onPress={() => setShown(shown + PAGE)} />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
};
