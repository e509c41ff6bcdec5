import { Pressable, Text, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { formatCount } from '@/lib/words';

const LABELS = {
  selected: 'Selected guests',
  not_sent: 'Not yet sent',
  all: 'Everyone invited',
  not_opened: 'Card not opened',
  not_arrived: 'Not yet arrived',
  failed: 'Failed last time',
};

/** One of `audiences`, each `{value, count}`. A count is missing until it has loaded. */
export const AudiencePicker = ({ audiences, value, onChange }) => (
  <Card icon="people" title="Who gets it">
    <View role="radiogroup" aria-label="Who gets it" className="-my-1.5">
      {audiences.map(({ value: audience, count }) => {
        const chosen = audience === value;
        const text = chosen ? 'font-semibold text-ink' : 'text-label';
        return (
          <Pressable
            key={audience}
            role="radio"
            aria-checked={chosen}
            aria-label={[LABELS[audience], count].filter((part) => part !== undefined).join(', ')}
            onPress={() => onChange(audience)}
            className="min-h-11 flex-row items-center gap-3 active:opacity-60"
          >
            <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} color={chosen ? 'brand' : 'muted'} />
            <Text className={`flex-1 text-base ${text}`}>{LABELS[audience]}</Text>
            {count !== undefined && <Text className={`text-base ${text}`}>{formatCount(count)}</Text>}
          </Pressable>
        );
      })}
    </View>
  </Card>
);
