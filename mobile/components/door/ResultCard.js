import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, Text, View } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePlace } from '@/hooks/door/usePlace';
import { signal } from '@/lib/scanner/signal';
import { describeCard, partyLine } from '@/lib/scanner/wording';
import { AdmitControls } from './AdmitControls';

const LIGHT_TEXT = { text: 'text-surface', color: 'surface', border: 'border-surface', buttonText: 'text-good' };
const DARK_TEXT = { text: 'text-ink', color: 'ink', border: 'border-ink', buttonText: 'text-ink' };

// A solid card waits for the volunteer. A pale one with a large tick is finished.
const LOOKS = {
  go: { ...LIGHT_TEXT, ground: 'bg-good' },
  done: { text: 'text-good', color: 'good', ground: 'bg-good-soft border-4 border-good' },
  caution: { ...DARK_TEXT, ground: 'bg-caution' },
  stop: { ...LIGHT_TEXT, ground: 'bg-bad' },
  neutral: { ...DARK_TEXT, ground: 'bg-hairline' },
};
const OFFER_ICONS = { switch: 'swap-horizontal', search: 'search', walkIn: 'person-add-outline' };
const SIZES = {
  full: {
    box: 'gap-3 p-gutter',
    gap: 'gap-2',
    icon: 44,
    tick: 96,
    title: 'text-2xl leading-7',
    name: 'text-3xl',
    line: 'text-lg leading-6',
  },
  compact: {
    box: 'gap-1.5 px-3 pb-2.5 pt-1',
    gap: '',
    icon: 28,
    tick: 44,
    title: 'text-lg leading-6',
    name: 'text-xl',
    line: 'text-sm',
  },
};
const LONG_NAME = 40;

/**
 * The verdict, in colour, an icon, words, a vibration and a sound. Give it a new `key` for each guest.
 * `offers` are those of `offersOn`, and `onOffer` gets the one that is taken.
 */
export const ResultCard = ({ card, day, offers, isCompact, onAdmit, onOffer, onClose }) => {
  const place = usePlace(day);
  const { t, language } = place;
  const { tone, icon, title, detail } = describeCard(card, place);
  const { guest, outside, kind } = card;
  const [look, size] = [LOOKS[tone], SIZES[isCompact ? 'compact' : 'full']];
  const isDone = tone === 'done';
  const text = `${look.text} ${isDone ? 'text-center' : ''}`;

  useEffect(() => signal(tone), [tone]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${guest?.name ?? ''}`), [title, guest?.name]);

  return (
    <View role="group" aria-label={t('door.card.result')} className={`shrink rounded-2xl ${size.box} ${look.ground}`}>
      <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName={size.gap}>
        <View className={`items-center ${isDone ? '' : 'min-h-11 flex-row gap-2.5 pr-11'}`}>
          <Icon name={icon} size={isDone ? size.tick : size.icon} color={look.color} />
          <Text role="heading" aria-level={2} className={`shrink font-bold ${size.title} ${text}`}>
            {title}
          </Text>
        </View>
        {guest && (
          <View>
            <Text
              numberOfLines={3}
              className={`font-bold ${isDone || guest.name.length > LONG_NAME ? 'text-xl' : size.name} ${text}`}
            >
              {guest.name}
            </Text>
            <Text className={`font-medium ${size.line} ${text}`}>{partyLine(guest, t)}</Text>
          </View>
        )}
        {detail && <Text className={`${size.line} ${text}`}>{detail}</Text>}
        <IconButton
          icon="close"
          color={look.color}
          label={t('door.card.close')}
          onPress={onClose}
          className="absolute right-0 top-0"
        />
      </ScrollView>
      {outside > 0 && (
        <AdmitControls
          outside={outside}
          isFirst={kind === 'admit'}
          isCompact={isCompact}
          look={look}
          onAdmit={onAdmit}
        />
      )}
      {offers.map((offer) => (
        <Button
          key={offer}
          label={t(`door.offers.${offer}`, { day: card.label && dayName(card, language) })}
          icon={OFFER_ICONS[offer]}
          variant="secondary"
          small={isCompact}
          onPress={() => onOffer(offer)}
        />
      ))}
    </View>
  );
};
