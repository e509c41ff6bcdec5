import { useState } from 'react';
import { Linking, Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/ui/useNow';
import { useOnline } from '@/hooks/remote/useOnline';
import { hostView } from '@/lib/messages/card-link';
import { momentAt } from '@/lib/messages/delivery';
import { reminderAllowance } from '@/lib/messages/reminder-allowance';
import { defaultWording } from '@/lib/messages/wording';
import { DeliveryPill } from './DeliveryPill';
import { SendSheet, toastQueued } from './SendSheet';
import { shareCard } from './share-card';

const Invitation = ({ event, day, guest, online, onSend }) => {
  const { inviteStatus, inviteError, inviteErrorCode, cardOpenedAt } = guest;
  const failed = inviteStatus === 'failed';
  return (
    <Card icon="mail" title="Invitation">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <DeliveryPill status={inviteStatus} errorCode={inviteErrorCode} />
        <View className="flex-row items-center gap-1.5">
          <Icon name={cardOpenedAt ? 'eye' : 'eye-off-outline'} size={17} color={cardOpenedAt ? 'good' : 'label'} />
          <Text className="text-sm text-label">
            {cardOpenedAt ? `Card opened ${momentAt(cardOpenedAt, event)}` : 'Card not opened'}
          </Text>
        </View>
      </View>
      {failed && <Text className="text-sm text-bad">{inviteError}</Text>}
      {(failed || inviteStatus === 'not_sent') && (
        <Button
          label={failed ? 'Resend invitation' : 'Send invitation'}
          icon="send"
          disabled={!online}
          onPress={() => onSend({ kind: 'invite', resend: failed })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="secondary"
          className="grow"
          icon="share-social-outline"
          label="Share card"
          onPress={() => shareCard({ event, day, guest })}
        />
        <Button
          small
          variant="secondary"
          className="grow"
          icon="open-outline"
          label="Open card"
          onPress={() => Linking.openURL(hostView(guest.cardUrl))}
        />
      </View>
    </Card>
  );
};

const Reminders = ({ event, guest, online, onSend }) => {
  const { allowed, note } = reminderAllowance(guest, event, useNow());
  const { remindersToday, lastReminder, optedOutAt } = guest;
  const stopped = Boolean(optedOutAt) || remindersToday >= LIMITS.remindersPerDay;
  const failed = lastReminder?.status === 'failed';
  return (
    <Card icon="notifications" title="Reminders">
      <View className="flex-row items-center gap-3">
        <Text className="flex-1 text-base text-ink">
          {remindersToday} of {LIMITS.remindersPerDay} reminders today
        </Text>
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: LIMITS.remindersPerDay }, (_, place) => (
            <View
              key={place}
              className={`h-2.5 w-5 rounded-full ${place < remindersToday ? 'bg-brand' : 'bg-hairline'}`}
            />
          ))}
        </View>
      </View>
      {note && (stopped ? <Notice tone="warn">{note}</Notice> : <Text className="text-sm text-label">{note}</Text>)}
      {failed && <Text className="text-sm text-bad">The last reminder failed. {lastReminder.error}</Text>}
      {failed && (
        <Button
          label="Resend reminder"
          icon="refresh"
          disabled={!allowed || !online}
          onPress={() => onSend({ kind: 'reminder', resend: true })}
        />
      )}
      <Button
        label="Send reminder"
        icon="notifications-outline"
        variant="secondary"
        disabled={!allowed || !online}
        onPress={() => onSend({ kind: 'reminder', wording: defaultWording('reminder', event) })}
      />
    </Card>
  );
};

/** A guest's invitation and reminders, as cards for a column with gaps. */
export const GuestMessaging = ({ event, day, guest }) => {
  const [request, setRequest] = useState(null);
  const onSend = (what) => setRequest({ ...what, guestIds: [guest.id], name: guest.name });
  const shared = { event, day, guest, online: useOnline(), onSend };
  return (
    <>
      <Invitation {...shared} />
      <Reminders {...shared} />

      <SendSheet event={event} day={day} request={request} onSent={toastQueued} onClose={() => setRequest(null)} />
    </>
  );
};
