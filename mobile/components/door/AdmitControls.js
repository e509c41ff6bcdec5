import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { HeadCount } from './HeadCount';

function labelFor(count, { outside, kind }, t) {
  if (kind === 'already_in') return t('door.admit.rest', { count });
  if (count < outside) return t('door.admit.some', { chosen: count, outside });
  return t(kind === 'replaced' ? 'door.admit.thisGuest' : 'door.admit.all');
}

/** How many are coming in now, which starts at everyone still `outside`, and the button that lets them. */
export const AdmitControls = ({ outside, kind, isCompact, look, onAdmit }) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(Infinity);
  const count = Math.min(chosen, outside);
  const isInRow = isCompact && outside > 1;
  const button = (
    <Pressable
      role="button"
      onPress={() => onAdmit(count)}
      className={`items-center justify-center rounded-xl bg-surface px-2 active:opacity-70 ${isCompact ? 'min-h-12' : 'min-h-16'} ${isInRow ? 'flex-1' : ''}`}
    >
      <Text className={`text-center font-bold ${isInRow ? 'text-lg leading-5' : 'text-2xl'} ${look.buttonText}`}>
        {labelFor(count, { outside, kind }, t)}
      </Text>
    </Pressable>
  );
  const steps = { count, most: outside, look, onChange: setChosen };
  if (isInRow) return <HeadCount {...steps}>{button}</HeadCount>;
  return (
    <>
      {outside > 1 && <HeadCount {...steps} />}
      {button}
    </>
  );
};
