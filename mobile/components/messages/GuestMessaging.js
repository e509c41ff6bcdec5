import { useState } from 'react';
import { Linking, Text, View } from 'react-native';
import { reasonToSkip } from '@karibu/rules/audiences.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useGuestMessages } from '@/hooks/messages/useMessages';
import { isWorthMarking, useReachByHand } from '@/hooks/messages/useReachByHand';
import { useOnline } from '@/hooks/remote/useOnline';
import { hostView } from '@/lib/messages/card-link';
import { momentAt } from '@/lib/messages/delivery';
import { NEEDS_CONNECTION, sendName, SKIP_WORDS } from '@/lib/messages/send-words';
import { readyMade } from '@/lib/messages/wording';
import { DeliveryPill } from './DeliveryPill';
import { MarkReachedSheet } from './MarkReachedSheet';
import { ReachedLine } from './ReachedLine';
import { Places } from './ReminderLimit';
import { SendSheet, toastQueued } from './SendSheet';

const SmallButton = (props) => <Button small variant="secondary" className="grow" {...props} />;

/** Each open failure with its Resend. */
const Failures = ({ messages, online, onSend }) =>
  messages.map(({ sendId, kind, templateId, error }) => (
    <View key={sendId} className="gap-2">
      <Text className="text-sm text-bad">{error}</Text>
      <Button
        label={`Resend ${sendName({ kind, templateId }).toLowerCase()}`}
        icon="refresh"
        disabled={!online}
        onPress={() => onSend({ resend: { id: sendId, kind } })}
      />
    </View>
  ));

/** A guest's invitation and reminders, as cards for a column with gaps. */
export const GuestMessaging = ({ event, day, guest }) => {
  const [request, setRequest] = useState(null);
  const byHand = useReachByHand({ event, day });
  const online = useOnline();
  const messages = useGuestMessages(guest).data;
  const openOf = (kind) => messages?.filter((message) => message.open && message.kind === kind) ?? [];
  const guestIds = [guest.id];
  const onSend = (what) => setRequest({ ...what, guestIds, name: guest.name });
  const [invitation, reminder] = [readyMade('invite', event, guestIds), readyMade('reminder', event, guestIds)];
  const noReminder = online ? SKIP_WORDS[reasonToSkip(guest, reminder)] : NEEDS_CONNECTION;
  return (
    <>
      <Card icon="mail" title="Invitation">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <DeliveryPill status={guest.inviteStatus} errorCode={guest.inviteErrorCode} />
          <Text className="text-sm text-label">
            {guest.cardOpenedAt ? `Card opened ${momentAt(guest.cardOpenedAt, event)}` : 'Card not opened'}
          </Text>
        </View>
        <Failures messages={openOf('invite')} {...{ online, onSend }} />
        {messages && openOf('invite').length === 0 && !reasonToSkip(guest, invitation) && (
          <Button
            label="Send invitation"
            icon="send"
            variant={guest.reached ? 'secondary' : 'primary'}
            disabled={!online}
            onPress={() => onSend({ order: invitation })}
          />
        )}
        <ReachedLine {...{ event, guest, online }} />
        <View className="flex-row flex-wrap gap-2">
          <SmallButton icon="call-outline" label="Call" onPress={() => byHand.call(guest)} />
          <SmallButton icon="share-social-outline" label="Share card" onPress={() => byHand.share(guest)} />
          <SmallButton icon="open-outline" label="Open card" onPress={() => Linking.openURL(hostView(guest.cardUrl))} />
          {isWorthMarking(guest) && (
            <SmallButton
              icon="checkmark-circle-outline"
              label="Mark as reached"
              disabled={!online}
              onPress={() => byHand.mark(guest)}
            />
          )}
        </View>
      </Card>
      <Card icon="notifications" title="Reminders">
        <Places used={guest.remindersToday} />
        {noReminder && <Notice>{noReminder}</Notice>}
        <Failures messages={openOf('reminder')} {...{ online, onSend }} />
        <Button
          label="Send reminder"
          icon="notifications-outline"
          variant="secondary"
          disabled={Boolean(noReminder)}
          onPress={() => onSend({ order: reminder })}
        />
      </Card>
      <SendSheet {...{ event, day, request }} onSent={toastQueued} onClose={() => setRequest(null)} />
      <MarkReachedSheet {...byHand.offer} />
    </>
  );
};
