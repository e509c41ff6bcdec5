import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { DeliveryPill } from '@/components/messages/DeliveryPill';
import { CheckMark } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Pressable } from '@/components/ui/Pressable';
import { phoneWords } from '@/lib/guests/guest-words';
import { onOneLine } from '@/lib/words';

const ALARM = { icon: 'warning', color: 'bad', className: 'font-semibold text-bad' };
const GOOD = { icon: 'checkmark-circle', color: 'good', className: 'text-good' };
const REFUSAL = { icon: 'close-circle', color: 'ink', className: 'font-semibold text-ink' };

function answerMark({ comingAt, comingCount, notComingAt, partySize, checkedInAt }, t) {
  if (checkedInAt) return null;
  if (notComingAt) return { ...REFUSAL, label: t('guests.filters.names.not_coming') };
  if (!comingAt) return null;
  const isWholeParty = comingCount === partySize;
  return {
    ...GOOD,
    label: isWholeParty ? t('guests.filters.names.coming') : t('guests.row.someComing', { count: comingCount }),
  };
}

function reachMark({ outdated, notReached, reached, inviteStatus }, t) {
  if (outdated.length > 0) return { ...ALARM, label: t('guests.filters.names.outdated') };
  if (notReached) return { ...ALARM, label: t('guests.filters.names.not_reached') };
  const isAnotherWay = reached && ['failed', 'not_sent'].includes(inviteStatus);
  return isAnotherWay && { ...GOOD, label: t('guests.row.reached') };
}

const arrivalWords = ({ checkedInCount: inside, partySize: size }, t) =>
  inside < size ? t('guests.row.partlyIn', { inside, size }) : t('guests.filters.names.checked_in');

const Mark = ({ label, icon, color, className }) => (
  <View className="flex-row items-center gap-1">
    <Icon name={icon} size={14} color={color} />
    <Text className={`text-xs ${className}`}>{label}</Text>
  </View>
);

/** A button, or a checkbox while `selected` is true or false. */
const Row = ({ guest, selected, showsNotes, onPress }) => {
  const { t } = useTranslation();
  const marks = [answerMark(guest, t), reachMark(guest, t)].filter(Boolean);
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(guest)}
      className={`flex-row items-center gap-3 border-b border-hairline px-gutter py-2.5 active:bg-neutral-soft ${selected ? 'bg-blush' : 'bg-surface'}`}
    >
      {selected !== undefined && <CheckMark checked={selected} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {/* A wide pill goes under the name, where it would otherwise break the number. */}
        <View className="grow basis-32 gap-0.5">
          <Text numberOfLines={2} className="text-base font-medium text-ink">
            {guest.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text className="text-sm text-label">{phoneWords(guest, t)}</Text>
            <Text className="text-sm text-label">{t('common.count.people', { count: guest.partySize })}</Text>
          </View>
          <View className="flex-row flex-wrap gap-x-3">
            {marks.map((mark) => (
              <Mark key={mark.label} {...mark} />
            ))}
          </View>
          {showsNotes && guest.notes !== '' && (
            <Text numberOfLines={2} className="text-xs text-label">
              {onOneLine(guest.notes)}
            </Text>
          )}
        </View>
        <View className="items-end gap-1">
          <View>
            <DeliveryPill status={guest.inviteStatus} errorCode={guest.inviteErrorCode} />
          </View>
          {guest.checkedInAt && (
            <View>
              <Pill tone="info" icon="enter" label={arrivalWords(guest, t)} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
};

export const GuestRow = memo(Row);
