import { useRef } from 'react';
import { guestSchema } from '@karibu/rules/schemas.js';
import { GuestFields } from '@/components/guests/GuestFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { toast } from '@/components/ui/Toast';
import { useSaveGuest } from '@/hooks/guests/useGuests';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, goBack } from '@/lib/shell/routes';

const BLANK = { name: '', phone: '', partySize: '1', notes: '' };

const NewGuestScreen = () => {
  const { event, day } = useWorkspace();
  const list = dayPath(day, 'guests');
  const saveGuest = useSaveGuest(day.id);
  const staying = useRef(false);
  const form = useSaveForm({
    schema: guestSchema({ country: event.country, practice: usePractice() }),
    defaultValues: BLANK,
    save: (values) => saveGuest.mutateAsync(values),
    onSaved: ({ name }) => {
      toast(`${name} is on the list`);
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
      title="New guest"
      subtitle={day.label}
      back={list}
      saveLabel="Save guest"
      onSave={() => save(false)}
      extraAction={
        <Button
          label="Save and add another"
          variant="secondary"
          className="flex-1"
          small
          disabled={form.busy}
          onPress={() => save(true)}
        />
      }
    >
      <GuestFields form={form} autoFocus onSubmit={() => save(false)} />
    </FormScreen>
  );
};

export default NewGuestScreen;
