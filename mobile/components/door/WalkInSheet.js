import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { requiredLine } from '@karibu/rules/fields.js';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextBox } from '@/components/ui/TextField';
import { HeadCount } from './HeadCount';

const nameSchema = requiredLine('rules.fields.names.name');

/** Asks a host who is being let in without a card, and how many. `onAdmit` gets `{name, count}`. */
export const WalkInSheet = ({ suggestedName, onAdmit, onClose }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(suggestedName);
  const [count, setCount] = useState(1);
  const [wasTried, setTried] = useState(false);
  const name = nameSchema.safeParse(typed).data;
  const admit = () => (name ? onAdmit({ name, count }) : setTried(true));
  return (
    <Sheet open title={t('door.offers.walkIn')} onClose={onClose}>
      <Text className="text-base text-label">{t('door.walkIn.message')}</Text>
      <TextBox
        label={t('door.walkIn.name')}
        error={wasTried && !name ? t('door.walkIn.nameNeeded', { most: LIMITS.name }) : undefined}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!suggestedName}
      />
      <HeadCount count={count} most={LIMITS.partySize} onChange={setCount} />
      <Button label={t('door.walkIn.admit', { count })} onPress={admit} />
    </Sheet>
  );
};
