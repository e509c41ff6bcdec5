import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { createSearch } from '@karibu/rules/name-search.js';
import { Field } from './Field';
import { Icon } from './Icon';
import { List } from './List';
import { Pressable } from './Pressable';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

export const Option = ({ label, detail, chosen, ...props }) => (
  <Pressable
    role="radio"
    aria-checked={chosen}
    className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    {...props}
  >
    <Text className={`flex-1 text-base ${chosen ? 'font-semibold text-heading' : 'text-ink'}`}>{label}</Text>
    {Boolean(detail) && <Text className="text-sm text-label">{detail}</Text>}
    <View className="w-5">{chosen && <Icon name="checkmark" color="heading" />}</View>
  </Pressable>
);

const Options = ({ options, value, onChoose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(options.map((option) => ({ option, name: `${option.label} ${option.detail ?? ''}` }))),
    [options],
  );
  return (
    <View className="flex-1 gap-2">
      <SearchBox label={t('common.search')} value={query} onChangeText={setQuery} />
      <List
        data={query.trim() ? search(query).map(({ option }) => option) : options}
        refreshControl={null}
        keyExtractor={(option) => String(option.value)}
        empty={t('common.nothingMatches')}
        renderItem={({ item }) => (
          <Option {...item} chosen={item.value === value} onPress={() => onChoose(item.value)} />
        )}
      />
    </View>
  );
};

/** Looks like a text box, and opens a chooser. */
export const PickerButton = ({ label, text, placeholder, icon = 'chevron-down', onPress, ...field }) => {
  const { t } = useTranslation();
  return (
    <Field label={label} {...field}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text ?? t('common.choose')}`}
        onPress={onPress}
        className={`min-h-12 flex-row items-center gap-2 rounded-xl border bg-surface px-3 active:opacity-60 ${field.error ? 'border-bad' : 'border-line'}`}
      >
        <Text numberOfLines={1} className={`flex-1 text-base ${text ? 'text-ink' : 'text-muted'}`}>
          {text ?? placeholder ?? t('common.choose')}
        </Text>
        <Icon name={icon} size={18} color="label" />
      </Pressable>
    </Field>
  );
};

/** One of many `options`, each `{value, label, detail?}`, found by search. `describe(option)` words the chosen one. */
export const Picker = ({ options, value, onChange, describe = (option) => option.label, ...button }) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = (next) => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <PickerButton {...button} text={chosen && describe(chosen)} onPress={() => setOpen(true)} />
      <Sheet tall open={open} title={button.label} onClose={() => setOpen(false)}>
        <Options options={options} value={value} onChoose={choose} />
      </Sheet>
    </>
  );
};
