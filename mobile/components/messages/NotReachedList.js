import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useOnline } from '@/hooks/remote/useOnline';
import { linesOf, REMEDY_NAMES, TROUBLE_NAMES } from '@/lib/messages/not-reached';
import { sendName } from '@/lib/messages/send-words';
import { formatCount } from '@/lib/words';
import { NotReachedGuest } from './NotReachedGuest';
import { SentText } from './SendRow';

const SendHeading = ({ event, send }) => (
  <View className="gap-1 border-y border-hairline bg-surface p-gutter">
    <Text role="heading" aria-level={2} className="text-lg font-semibold text-ink">
      {sendName(send)}
    </Text>
    <SentText event={event} send={send} />
  </View>
);

const TroubleHeading = ({ send, rows, online, onRemedy }) => {
  const [{ trouble }] = rows;
  const first = rows.find(({ remedy }) => remedy);
  const alike = rows.filter(({ remedy }) => remedy === first?.remedy).map(({ guestId }) => guestId);
  const label = `${REMEDY_NAMES[first?.remedy]} all`;
  // Naming guests accepts that they may get it twice, so certain failures are left for the server to find.
  const guestIds = trouble === 'failed' && first?.remedy === 'resend' ? undefined : alike;
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-gutter py-2">
      <Text role="heading" aria-level={send ? 3 : 2} className="flex-1 text-base font-semibold text-heading">
        {TROUBLE_NAMES[trouble]} ({formatCount(rows.length)})
      </Text>
      {alike.length > 1 && (
        <Button
          small
          variant={trouble === 'failed' ? 'primary' : 'secondary'}
          label={label}
          aria-label={`${label}: ${[TROUBLE_NAMES[trouble], send && sendName(send)].filter(Boolean).join(', ')}`}
          disabled={!online}
          onPress={() => onRemedy(first, guestIds)}
        />
      )}
    </View>
  );
};

const LINES = { send: SendHeading, trouble: TroubleHeading, guest: NotReachedGuest };

/** Every open failure under its own send, with what can put it right. */
export const NotReachedList = ({ failures, ...props }) => {
  const online = useOnline();
  const renderLine = ({ item }) => {
    const Line = LINES[item.type];
    return <Line {...props} {...item} online={online} />;
  };
  return (
    <List
      ItemSeparatorComponent={null}
      data={linesOf(failures)}
      getItemType={({ type }) => type}
      renderItem={renderLine}
    />
  );
};
