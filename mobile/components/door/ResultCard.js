import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useDoor } from '@/hooks/door/useDoor';
import { describeCard, partyLine } from '@/lib/scanner/wording';
import { AdmitControls } from './AdmitControls';

const LIGHT_TEXT = { text: 'text-surface', color: 'surface', border: 'border-surface', buttonText: 'text-good' };
const DARK_TEXT = { text: 'text-ink', color: 'ink', border: 'border-ink', buttonText: 'text-ink' };

// One pulse, two or three, so that the hand knows before the eye does.
const LOOKS = {
  go: { ...LIGHT_TEXT, ground: 'bg-good', vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  caution: { ...DARK_TEXT, ground: 'bg-caution', vibrate: () => notificationAsync(NotificationFeedbackType.Warning) },
  stop: { ...LIGHT_TEXT, ground: 'bg-bad', vibrate: () => notificationAsync(NotificationFeedbackType.Error) },
  neutral: { ...DARK_TEXT, ground: 'bg-hairline' },
};

const LONG_NAME = 40;

const Guest = ({ guest, look }) => (
  <View className="gap-0.5">
    <Text
      numberOfLines={3}
      className={`font-bold ${guest.name.length > LONG_NAME ? 'text-xl' : 'text-3xl'} ${look.text}`}
    >
      {guest.name}
    </Text>
    <Text className={`text-xl font-medium ${look.text}`}>{partyLine(guest)}</Text>
  </View>
);

/** The verdict, in colour, an icon, words and a vibration. Give it a new `key` for each guest. */
export const ResultCard = ({ card, day, onAdmit, onClose }) => {
  const { tone, icon, title, detail } = describeCard(card, { ...day, now: useDoor().now() });
  const { guest, outside, kind } = card;
  const look = LOOKS[tone];
  const note = kind === 'admit' && card.isNextWaiting ? 'Another code is in view. Check in or close first.' : detail;

  useEffect(() => void look.vibrate?.(), [look]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${guest?.name ?? ''}`), [title, guest?.name]);

  return (
    <View role="group" aria-label="Result" className={`shrink gap-3 rounded-2xl p-gutter ${look.ground}`}>
      <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-2">
        <View className="flex-row items-center gap-2.5">
          <Icon name={icon} size={44} color={look.color} />
          <Text role="heading" aria-level={2} className={`flex-1 text-2xl font-bold leading-7 ${look.text}`}>
            {title}
          </Text>
          <IconButton icon="close" color={look.color} label="Close result" onPress={onClose} className="self-start" />
        </View>
        {guest && <Guest guest={guest} look={look} />}
        {note && <Text className={`text-lg leading-6 ${look.text}`}>{note}</Text>}
      </ScrollView>
      {outside > 0 && <AdmitControls outside={outside} isFirst={kind === 'admit'} look={look} onAdmit={onAdmit} />}
    </View>
  );
};
