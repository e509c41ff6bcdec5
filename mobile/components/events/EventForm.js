import { eventSchema } from '@karibu/rules/schemas.js';
import { ChoiceField } from '@/components/ui/Chips';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { LANGUAGES } from '@/constants/languages';
import { useCardImage } from '@/hooks/events/useCardImage';
import { useSaveEvent } from '@/hooks/events/useEvents';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { HOME_COUNTRY, placeIn } from '@/lib/events/countries';
import { CardImageField } from './CardImageField';
import { PlaceFields } from './PlaceFields';

const BLANK = { title: '', hostNames: '', language: 'en', ...placeIn(HOME_COUNTRY) };

const toEventForm = (event) => Object.fromEntries(Object.keys(BLANK).map((name) => [name, event[name]]));

/** Edits `event`, or creates one where there is none. */
export const EventForm = ({ event, onSaved, children, ...screen }) => {
  const saveEvent = useSaveEvent();
  const cardImage = useCardImage(event);
  const form = useSaveForm({
    schema: eventSchema,
    [event ? 'stored' : 'defaultValues']: toEventForm(event ?? BLANK),
    save: async (fields) => {
      const saved = await saveEvent.mutateAsync({ id: event?.id, ...fields });
      await cardImage.save(saved);
      return saved;
    },
    onSaved,
  });
  const { control } = form;
  return (
    <FormScreen form={form} unsaved={cardImage.isDirty} {...screen}>
      <TextField
        control={control}
        name="title"
        label="Event title"
        placeholder="Amina and Juma’s wedding"
        autoFocus={!event}
      />
      <TextField
        control={control}
        name="hostNames"
        label="Couple or host names"
        placeholder="Amina & Juma"
        autoCapitalize="words"
        hint="Guests read this in each SMS, so shorter costs less."
      />
      <PlaceFields form={form} event={event} />
      <ChoiceField control={control} name="language" label="Language of cards and messages" options={LANGUAGES} />
      <CardImageField cardImage={cardImage} />
      {children}
    </FormScreen>
  );
};
