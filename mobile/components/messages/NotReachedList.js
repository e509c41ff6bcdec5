import { Linking, Pressable, Text, View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { useGuests } from '@/hooks/guests/useGuests';
import { useOnline } from '@/hooks/remote/useOnline';
import { batchName, certainlyFailed, momentAt } from '@/lib/messages/delivery';
import { groupNotReached, reasonFor, remedyFor } from '@/lib/messages/not-reached';
import { formatCount } from '@/lib/words';
import { shareCard } from './share-card';

const Action = ({ icon, label, name, disabled, onPress }) => (
  <Pressable
    role="button"
    aria-label={`${label}: ${name}`}
    disabled={disabled}
    onPress={() => onPress()}
    className={`min-h-14 grow items-center justify-center gap-0.5 px-1 active:bg-blush ${disabled ? 'opacity-40' : ''}`}
  >
    <Icon name={icon} color="heading" />
    <Text className="text-xs font-semibold text-heading">{label}</Text>
  </Pressable>
);

const GuestCard = ({ event, day, row, guest, online, onFix, onSend }) => {
  const { name, phone, status, at } = row;
  const remedy = remedyFor(row);
  const certain = certainlyFailed(row);
  return (
    <View className="mx-gutter mb-2.5 overflow-hidden rounded-xl border border-line bg-surface">
      <View className="gap-0.5 px-gutter py-3">
        <Text numberOfLines={2} className="text-base font-semibold text-ink">
          {name}
        </Text>
        <Text className="text-sm text-label">
          {formatPhone(phone)} · {batchName(row)}, {momentAt(at, event)}
        </Text>
        <View className="mt-1 flex-row gap-1.5">
          <Icon
            name={status === 'failed' ? 'alert-circle' : 'time-outline'}
            size={18}
            color={certain ? 'bad' : 'warn'}
          />
          <Text className={`flex-1 text-sm font-medium ${certain ? 'text-bad' : 'text-warn'}`}>{reasonFor(row)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap border-t border-hairline">
        <Action name={name} icon="create-outline" label="Fix number" disabled={!online} onPress={() => onFix(row)} />
        <Action
          name={name}
          icon="refresh"
          label={remedy?.resend === false ? 'Remind' : 'Resend'}
          disabled={!online || !remedy}
          onPress={() => onSend(remedy)}
        />
        <Action name={name} icon="call-outline" label="Call" onPress={() => Linking.openURL(`tel:${phone}`)} />
        <Action
          name={name}
          icon="share-social-outline"
          label="Share card"
          disabled={!guest}
          onPress={() => shareCard({ event, day, guest })}
        />
      </View>
    </View>
  );
};

const GroupHeading = ({ group: { title, rows, resendKind }, online, onSend }) => (
  <View className="min-h-14 flex-row items-center gap-2 px-gutter py-2">
    <Text role="heading" aria-level={2} className="flex-1 text-base font-semibold text-heading">
      {title} ({formatCount(rows.length)})
    </Text>
    {resendKind && rows.length > 1 && (
      <Button
        small
        label="Resend all"
        aria-label={`Resend all: ${title}`}
        disabled={!online}
        onPress={() => onSend({ kind: resendKind, guestIds: rows.map(({ guestId }) => guestId), resend: true })}
      />
    )}
  </View>
);

/** Who has not been reached and why, in groups, each with what can put it right. */
export const NotReachedList = ({ rows, ...props }) => {
  const guests = useGuests(props.day.id).data;
  const online = useOnline();
  // Matched by card, so that a list that is behind cannot share a door code that has ended.
  const guestOf = ({ cardUrl }) => guests?.find((guest) => guest.cardUrl === cardUrl);
  return (
    <List
      ItemSeparatorComponent={null}
      data={groupNotReached(rows).flatMap((group) => [{ group }, ...group.rows.map((row) => ({ row }))])}
      keyExtractor={({ group, row }) => group?.title ?? `${row.guestId} ${row.kind}`}
      getItemType={({ group }) => (group ? 'heading' : 'guest')}
      renderItem={({ item: { group, row } }) =>
        group ? (
          <GroupHeading group={group} online={online} onSend={props.onSend} />
        ) : (
          <GuestCard {...props} row={row} guest={guestOf(row)} online={online} />
        )
      }
    />
  );
};
