import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { guestSchema } from '@karibu/rules/schemas.js';
import { GuestFields } from '@/components/guests/GuestFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { toast } from '@/components/ui/Toast';
import { useSaveGuest } from '@/hooks/guests/useGuests';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useDayName } from '@/hooks/days/useDayName';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, goBack } from '@/lib/shell/routes';

const BLANK = { name: '', phone: '', partySize: '1', notes: '' };

const NewGuestScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const dayName = useDayName(day);
  const list = dayPath(day, 'guests');
  const saveGuest = useSaveGuest(day.id);
  const staying = useRef(false);
  const form = useSaveForm({
    schema: guestSchema({ country: event.country, practice: usePractice() }),
    defaultValues: BLANK,
    save: (values) => saveGuest.mutateAsync(values),
    onSaved: ({ name }) => {
      toast(t('guests.form.added', { name }));
      if (!staying.current) return goBack(list);
      form.reset(BLANK, { keepFieldsRef: true });
      form.setFocus('name');
    },
  });
  const save = (stay) => {
    staying.current = stay;
    form.submit();
  };

  return (
    <FormScreen
      form={form}
      title={t('guests.form.new')}
      subtitle={dayName}
      back={list}
      saveLabel={t('guests.form.save')}
      onSave={() => save(false)}
      extraAction={
        <Button
          label={t('guests.form.saveAndAdd')}
          variant="secondary"
          className="flex-1"
          small
          disabled={form.busy}
          onPress={() => save(true)}
        />
      }
    >
      <GuestFields form={form} holder={saveGuest.error?.body?.holder} autoFocus onSubmit={() => save(false)} />
    </FormScreen>
  );
};

export default NewGuestScreen;
