import { router } from 'expo-router';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { dayPath } from '@/lib/shell/routes';

const WHY_NONE = {
  refused: {
    title: 'Karibu may not read your contacts',
    message: 'Type your guests instead, or allow contacts in your phone’s settings.',
  },
  unavailable: {
    title: 'A browser has no contacts',
    message: 'Type your guests or paste a list, or use Karibu’s phone app.',
  },
  limited: {
    title: 'No contacts are shared',
    message: 'Type your guests instead, or share contacts in your phone’s settings.',
  },
  all: { title: 'No contacts on this phone', message: 'Type your guests or paste a list instead.' },
};

/** Says why there are no contacts to choose from, and offers the other ways to add guests. */
export const NoContacts = ({ access, day }) => (
  <EmptyState icon="people-outline" {...WHY_NONE[access]}>
    <Button label="Type a guest" onPress={() => router.replace(dayPath(day, 'guests', 'new'))} />
    <Button label="Paste a list" variant="secondary" onPress={() => router.replace(dayPath(day, 'guests', 'paste'))} />
    {(access === 'refused' || access === 'limited') && (
      <Button label="Open settings" variant="quiet" onPress={() => Linking.openSettings()} />
    )}
  </EmptyState>
);

export const LimitedAccessNotice = ({ day }) => (
  <View className="bg-surface px-gutter pt-2">
    <Notice
      tone="info"
      action={
        <Button
          label="Type a guest"
          variant="secondary"
          small
          onPress={() => router.push(dayPath(day, 'guests', 'new'))}
        />
      }
    >
      Only some contacts are shared.
    </Notice>
  </View>
);
