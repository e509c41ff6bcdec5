import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { dayPath } from '@/lib/shell/routes';

export const NoGuestsYet = ({ day }) => (
  <EmptyState
    icon="mail-outline"
    title="Nobody to invite yet"
    message="Add guests, and each gets an SMS with their own card."
  >
    <Button label="Add guests" icon="person-add" onPress={() => router.push(dayPath(day, 'guests'))} />
  </EmptyState>
);
