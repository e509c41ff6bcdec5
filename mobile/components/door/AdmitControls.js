import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import { HeadCount } from './HeadCount';

function labelFor(count, { outside, isFirst }, t) {
  if (!isFirst) return t('door.admit.rest', { count });
  return count === outside ? t('door.admit.all') : t('door.admit.some', { chosen: count, outside });
}

/** How many are coming in now, which starts at everyone still `outside`, and the button that lets them. */
export const AdmitControls = ({ outside, isFirst, isCompact, look, onAdmit }) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(Infinity);
  const count = Math.min(chosen, outside);
  return (
    <>
      {outside > 1 && <HeadCount count={count} most={outside} look={look} onChange={setChosen} />}
      <Pressable
        role="button"
        onPress={() => onAdmit(count)}
        className={`items-center justify-center rounded-xl bg-surface px-4 active:opacity-70 ${isCompact ? 'min-h-12' : 'min-h-16'}`}
      >
        <Text className={`text-center text-2xl font-bold ${look.buttonText}`}>
          {labelFor(count, { outside, isFirst }, t)}
        </Text>
      </Pressable>
    </>
  );
};
