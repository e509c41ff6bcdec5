import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTypingInView } from '@/hooks/forms/useTypingInView';
import { dashboardPath, eventPath, goBack } from '@/lib/shell/routes';
import { AboveKeyboard } from './AboveKeyboard';
import { OfflineBanner, PracticeBanner } from './Banners';
import { IconButton } from './IconButton';
import { PullToRefresh } from './PullToRefresh';

const BackButton = ({ fallback }) => {
  const { t } = useTranslation();
  const { eventId, dayId } = useLocalSearchParams();
  const home = dayId ? dashboardPath({ eventId, id: dayId }) : eventId && eventPath(eventId);
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={() => goBack(fallback ?? home)} />;
};

const TopBar = ({ title, subtitle, back, actions }) => (
  <View role="banner" className="min-h-[52px] flex-row items-center border-b border-hairline bg-surface px-1">
    {back && <BackButton fallback={back === true ? undefined : back} />}
    <View className={`flex-1 pr-2 ${back ? 'pl-1' : 'pl-[11px]'}`}>
      <Text role="heading" aria-level={1} numberOfLines={1} className="text-xl font-semibold leading-6 text-ink">
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text numberOfLines={1} className="text-xs text-label">
          {subtitle}
        </Text>
      )}
    </View>
    {actions}
  </View>
);

/** A scrolling column of cards or fields, with gutters. */
export const ScrollBody = ({ children }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow gap-gutter p-gutter"
    refreshControl={<PullToRefresh />}
    {...useTypingInView()}
  >
    {children}
  </ScrollView>
);

/**
 * The frame of every screen: top bar, banners, body, and a `footer` that stays above the keyboard.
 * - `back`: false for none, or where to go when there is no history (by default the event's dashboard).
 * - `query`: the one whose age is shown offline. `banners={false}` is for a screen with a status line of its own.
 * - `scroll={false}`: the body has no gutters and brings its own list.
 * - `bottomInset={false}`: the body keeps clear of the home bar by itself.
 */
export const Screen = ({
  back = true,
  query,
  banners = true,
  scroll = true,
  bottomInset = true,
  footer,
  children,
  ...bar
}) => {
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard className="flex-1 bg-surface">
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: bottomInset ? insets.bottom : 0 }}>
        <TopBar back={back} {...bar} />
        {banners && <PracticeBanner />}
        {banners && <OfflineBanner query={query} />}
        <View role="main" className="flex-1 bg-ground">
          {scroll ? <ScrollBody>{children}</ScrollBody> : children}
          {footer && <View className="gap-2 border-t border-hairline bg-surface px-gutter py-2.5">{footer}</View>}
        </View>
      </View>
    </AboveKeyboard>
  );
};
