import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const AddButton = ({ day, className }) => (
  <Button
    label={useTranslation().t('guests.add.one')}
    icon="person-add"
    className={className}
    onPress={() => router.push(dayPath(day, 'guests/new'))}
  />
);

const ImportButtons = ({ day, onLeave }) => {
  const { t } = useTranslation();
  const open = (path) => {
    onLeave?.();
    router.push(dayPath(day, 'guests', path));
  };
  return (
    <>
      <Button
        label={t('guests.add.paste')}
        icon="clipboard-outline"
        variant="secondary"
        onPress={() => open('paste')}
      />
      <Button
        label={t('guests.add.contacts')}
        icon="book-outline"
        variant="secondary"
        onPress={() => open('contacts')}
      />
    </>
  );
};

export const NoGuests = ({ day }) => {
  const { t } = useTranslation();
  const how = useWorkspace().days.length > 1 ? t('guests.none.orCopy') : t('guests.none.message');
  return (
    <EmptyState icon="people" title={t('guests.none.title')} message={how}>
      <AddButton day={day} />
      <ImportButtons day={day} />
    </EmptyState>
  );
};

export const AddGuestsBar = ({ day }) => {
  const { t } = useTranslation();
  const [importing, setImporting] = useState(false);
  const close = () => setImporting(false);
  return (
    <View className="flex-row gap-2.5">
      <Button
        label={t('guests.add.import')}
        icon="download-outline"
        variant="secondary"
        onPress={() => setImporting(true)}
      />
      <AddButton day={day} className="flex-1" />
      <Sheet open={importing} title={t('guests.add.importTitle')} onClose={close}>
        <ImportButtons day={day} onLeave={close} />
      </Sheet>
    </View>
  );
};
