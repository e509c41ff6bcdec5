import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/language/useLanguage';
import { TRANSLATORS } from '@/lib/language/translators';

export const InLanguage = ({ language, children }) => (
  <I18nextProvider i18n={TRANSLATORS[language]}>{children}</I18nextProvider>
);

/** Makes a screen, and the shared parts on it, speak a volunteer's language. Any other screen speaks English. */
export const translated = (Screen, useScreenLanguage = useLanguage) =>
  function Translated(props) {
    const language = useScreenLanguage();
    return (
      <InLanguage language={language}>
        <View lang={language} className="flex-1">
          <Screen {...props} />
        </View>
      </InLanguage>
    );
  };
