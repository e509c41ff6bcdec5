import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Option } from '@/components/ui/Picker';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';

const nameOf = ({ label, detail }) => [label, detail].filter(Boolean).join(', ');

/**
 * One of `options`, each `{value, label, detail?}`, folded into a line that reads as `shown` or else as the chosen one.
 * With `children`, which refine the choice, its sheet stays until Done.
 */
export const ChoiceLine = ({ label, title = label, options, value, shown, onChange, children }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = shown ?? options.find((option) => option.value === value);
  const choose = (next) => {
    if (next !== value) onChange(next);
    setOpen(Boolean(children));
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${nameOf(chosen)}`}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-2 px-gutter py-1.5 active:bg-neutral-soft"
      >
        <Text className="min-w-[72px] text-sm font-semibold text-label">{label}</Text>
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text className="shrink text-base font-medium text-ink">{chosen.label}</Text>
          {Boolean(chosen.detail) && <Text className="shrink text-sm text-label">{chosen.detail}</Text>}
        </View>
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map(({ value: id, ...words }) => (
            <Option key={id} {...words} aria-label={nameOf(words)} chosen={id === value} onPress={() => choose(id)} />
          ))}
        </View>
        {children}
        {children && <Button label={t('common.done')} onPress={() => setOpen(false)} />}
      </Sheet>
    </>
  );
};
