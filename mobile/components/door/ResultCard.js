import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, Text, View } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNew } from '@/hooks/door/useIsNew';
import { useWording } from '@/hooks/door/useWording';
import { admissible, offersOn } from '@/lib/door/result-card';
import { signal } from '@/lib/scanner/signal';
import { describeCard, partyLine } from '@/lib/scanner/wording';
import { languageOf } from '@/lib/words';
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
const OFFER_ICONS = {
  switch: 'swap-horizontal',
  search: 'search',
  walkIn: 'person-add-outline',
  extra: 'person-add-outline',
};
const SIZES = {
  full: {
    box: 'gap-2.5 p-gutter',
    icon: 44,
    tick: 96,
    title: 'text-2xl leading-7',
    name: 'text-3xl',
    longName: 'text-xl',
    nameLines: 3,
    line: 'text-lg leading-6',
  },
  compact: {
    box: 'gap-1 px-3 pb-2.5 pt-1',
    icon: 28,
    tick: 44,
    title: 'text-lg leading-6',
    name: 'text-xl',
    longName: 'text-base leading-5',
    nameLines: 2,
    line: 'text-sm',
  },
};
const LONG_NAME = 40;

/**
 * The verdict, in colour, an icon, words, a vibration and a sound. Give it a new `key` for each guest.
 * Its buttons take no tap until it has been up long enough to read. `onOffer` gets one of `offersOn`.
 */
export const ResultCard = ({ card, timeZone, role, isCompact, onAdmit, onOffer, onClose }) => {
  const wording = useWording(timeZone);
  const { t } = wording;
  const { guest, kind } = card;
  const outside = admissible(card, role);
  const { tone, icon, title, by, detail } = describeCard({ ...card, isForHost: role.isHost }, wording);
  const [look, size] = [LOOKS[tone], SIZES[isCompact ? 'compact' : 'full']];
  const isDone = tone === 'done';
  const text = `select-none ${look.text} ${isDone ? 'text-center' : ''}`;
  const isNew = useIsNew(`${kind} ${outside}`);

  useEffect(() => signal(tone), [tone]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${guest?.name ?? ''}`), [title, guest?.name]);

  const offers = offersOn(card, role).map((offer) => (
    <Button
      key={offer}
      label={t(`door.offers.${offer}`, { day: card.label && dayName(card, languageOf(t)) })}
      icon={OFFER_ICONS[offer]}
      variant="secondary"
      small={isCompact || isDone}
      disabled={card.stage === 'posting'}
      onPress={() => onOffer(offer)}
    />
  ));

  return (
    <View role="group" aria-label={t('door.card.result')} className={`shrink rounded-2xl ${look.ground}`}>
      <View pointerEvents={isNew ? 'none' : 'auto'} className={`shrink ${size.box}`}>
        {/* At the top, away from where Check in was a moment ago. */}
        {isDone && offers.length > 0 && <View className="flex-row pr-11 pt-1">{offers}</View>}
        <View className={`items-center ${isDone ? '' : 'min-h-11 flex-row gap-2.5 pr-11'}`}>
          <Icon name={icon} size={isDone && offers.length === 0 ? size.tick : size.icon} color={look.color} />
          <Text role="heading" aria-level={2} className={`shrink font-bold ${size.title} ${text}`}>
            {title}
          </Text>
        </View>
        {guest && (
          <View>
            <Text
              numberOfLines={size.nameLines}
              className={`font-bold ${isDone || guest.name.length > LONG_NAME ? size.longName : size.name} ${text}`}
            >
              {guest.name}
            </Text>
            <Text className={`font-medium ${size.line} ${text}`}>{partyLine(guest, t)}</Text>
          </View>
        )}
        {/* Where room is short, this gives way, and never the guest or the button. */}
        {Boolean(by || detail) && (
          <ScrollView tabIndex={0} className="shrink grow-0">
            {Boolean(by) && <Text className={`font-medium ${size.line} ${text}`}>{by}</Text>}
            {Boolean(detail) && <Text className={`${size.line} ${text}`}>{detail}</Text>}
          </ScrollView>
        )}
        {outside > 0 && <AdmitControls {...{ outside, kind, isCompact, look, onAdmit }} />}
        {!isDone && offers}
        <IconButton
          icon="close"
          color={look.color}
          label={t('door.card.close')}
          onPress={onClose}
          className={`absolute ${isCompact ? 'right-1 top-1' : 'right-2.5 top-gutter'}`}
        />
      </View>
    </View>
  );
};
