import { useTranslation } from 'react-i18next';
import { formatPhone } from '@karibu/rules/phone.js';
import { eventSchema } from '@karibu/rules/schemas.js';
import { ChoiceField } from '@/components/ui/Chips';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { LANGUAGES } from '@/constants/languages';
import { useCardImage } from '@/hooks/events/useCardImage';
import { useSaveEvent } from '@/hooks/events/useEvents';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { HOME_COUNTRY, countryDefaults } from '@/lib/events/countries';
import { languageOf } from '@/lib/words';
import { CardImageField } from './CardImageField';
import { CountryFields } from './CountryFields';

const toEventForm = ({ title = '', hostNames = '', contactPhone, language, country, currency, timeZone }) => ({
  title,
  hostNames,
  contactPhone: contactPhone ? formatPhone(contactPhone) : '',
  language,
  country,
  currency,
  timeZone,
});

/** Edits `event`, or creates one where there is none. */
export const EventForm = ({ event, onSaved, children, ...screen }) => {
  const { t } = useTranslation();
  const saveEvent = useSaveEvent();
  const cardImage = useCardImage(event);
  const form = useSaveForm({
    schema: eventSchema,
    [event ? 'stored' : 'defaultValues']: toEventForm(
      event ?? { language: languageOf(t), ...countryDefaults(HOME_COUNTRY) },
    ),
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
        label={t('eventForm.title.label')}
        placeholder={t('eventForm.title.example')}
        autoFocus={!event}
      />
      <TextField
        control={control}
        name="hostNames"
        label={t('eventForm.hosts.label')}
        placeholder={t('eventForm.hosts.example')}
        autoCapitalize="words"
        hint={t('eventForm.hosts.hint')}
      />
      <TextField
        control={control}
        name="contactPhone"
        label={t('eventForm.contact.label')}
        hint={t('eventForm.contact.hint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <CountryFields form={form} event={event} />
      <ChoiceField control={control} name="language" label={t('eventForm.language')} options={LANGUAGES} />
      <CardImageField cardImage={cardImage} />
      {children}
    </FormScreen>
  );
};
