import { useMemo } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSearch } from '@karibu/rules/name-search.js';
import { formatPhone } from '@karibu/rules/phone.js';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';

const MOST_SUGGESTIONS = 3;

/** Who gave: any name, or one of `guests`, who are suggested as the name is typed. */
export const ContributorField = ({ form: { control, setValue }, guests }) => {
  const { t } = useTranslation();
  const { field: guestId } = useController({ control, name: 'guestId' });
  const name = useWatch({ control, name: 'contributorName' });
  const { errors } = useFormState({ control });
  const search = useMemo(() => createSearch(guests ?? []), [guests]);

  function link(guest) {
    guestId.onChange(guest.id);
    setValue('contributorName', guest.name, { shouldDirty: true, shouldValidate: true });
  }

  if (guestId.value) {
    return (
      <Field label={t('contributions.form.from')} error={(errors.guestId ?? errors.contributorName)?.message}>
        <RowGroup>
          <ListRow
            icon="person-circle"
            title={name}
            subtitle={t('contributions.form.onList')}
            right={
              <IconButton
                icon="close"
                color="label"
                label={t('contributions.form.unlink')}
                onPress={() => guestId.onChange(null)}
              />
            }
          />
        </RowGroup>
      </Field>
    );
  }
  const suggestions = name.trim() ? search(name).slice(0, MOST_SUGGESTIONS) : [];
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="contributorName"
        label={t('contributions.form.from')}
        hint={t(suggestions.length > 0 ? 'contributions.form.tapAGuest' : 'contributions.form.anyone')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((guest) => (
            <ListRow
              key={guest.id}
              icon="person-circle-outline"
              title={guest.name}
              subtitle={guest.phone && formatPhone(guest.phone)}
              onPress={() => link(guest)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
};
