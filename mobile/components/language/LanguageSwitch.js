import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { LANGUAGES } from '@/constants/languages';
import { prefer } from '@/lib/shell/preferences';

/** Each language under its own name, so that it can be found by someone who cannot read the other. */
export const LanguageSwitch = () => {
  const { t, i18n } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.language')} className="flex-row rounded-full bg-neutral-soft">
      {LANGUAGES.map(({ value, label }) => {
        const isChosen = value === i18n.language;
        return (
          <Pressable
            key={value}
            role="radio"
            lang={value}
            aria-checked={isChosen}
            onPress={() => prefer('chosenLanguage', value)}
            className={`min-h-11 grow items-center justify-center rounded-full border px-4 active:opacity-60 ${isChosen ? 'border-brand bg-surface' : 'border-transparent'}`}
          >
            <Text className={`text-sm font-semibold ${isChosen ? 'text-heading' : 'text-label'}`}>{label}</Text>
          </Pressable>
        );
      })}
    </View>
  );
};
