import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { LanguageSwitch } from '@/components/language/LanguageSwitch';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { useTypingInView } from '@/hooks/forms/useTypingInView';

// On a shorter screen the mark would push the form's button out of sight.
const ROOM_FOR_MARK = 650;
const MARK_SIZE = { width: 150, height: 150, margin: -32 };

/** The frame of the screens before the first event: a tall rose panel with the wordmark, over a short form. */
export const BrandFrame = ({ title, message, children }) => {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= ROOM_FOR_MARK;
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard className="flex-1 bg-surface">
      <StatusBar style="light" />
      <View className="bg-brand" style={{ height: insets.top }} />
      <ScrollView keyboardShouldPersistTaps="handled" style={{ marginBottom: insets.bottom }} {...useTypingInView()}>
        <View
          role="banner"
          className={`items-center overflow-hidden rounded-b-[28px] bg-brand px-gutter ${isTall ? 'py-8' : 'py-4'}`}
        >
          <View className="absolute -bottom-24 -left-16 h-64 w-44 rounded-t-full bg-heading/50" />
          <View className="absolute -bottom-10 -right-20 h-64 w-44 rounded-t-full bg-heading/50" />
          {isTall && <Image source={mark} style={MARK_SIZE} aria-hidden />}
          <Text className="text-[38px] font-bold text-surface">Karibu</Text>
          <Text className="text-center text-base font-medium text-surface">{t('account.motto')}</Text>
        </View>
        <View role="main" className="gap-4 p-gutter">
          <LanguageSwitch />
          <View className="gap-1">
            <Text role="heading" aria-level={1} className="text-xl font-semibold text-ink">
              {title}
            </Text>
            <Text className="text-base text-label">{message}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
};
