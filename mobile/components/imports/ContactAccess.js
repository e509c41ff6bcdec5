import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { dayPath } from '@/lib/shell/routes';

/** Says why there are no contacts to choose from, and offers the other ways to add guests. */
export const NoContacts = ({ access, day }) => {
  const { t } = useTranslation();
  const open = (screen) => router.replace(dayPath(day, 'guests', screen));
  return (
    <EmptyState
      icon="people-outline"
      title={t(`contacts.none.${access}.title`)}
      message={t(`contacts.none.${access}.message`)}
    >
      <Button label={t('contacts.type')} onPress={() => open('new')} />
      <Button label={t('paste.title')} variant="secondary" onPress={() => open('paste')} />
      {(access === 'refused' || access === 'limited') && (
        <Button label={t('contacts.openSettings')} variant="quiet" onPress={() => Linking.openSettings()} />
      )}
    </EmptyState>
  );
};

export const LimitedAccessNotice = ({ day }) => {
  const { t } = useTranslation();
  const type = () => router.push(dayPath(day, 'guests', 'new'));
  return (
    <View className="bg-surface px-gutter pt-2">
      <Notice tone="info" action={<Button label={t('contacts.type')} variant="secondary" small onPress={type} />}>
        {t('contacts.someShared')}
      </Notice>
    </View>
  );
};
