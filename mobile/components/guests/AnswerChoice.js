import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useSaveGuest } from '@/hooks/guests/useGuests';
import { answerOf, changeToAnswer } from '@/lib/guests/answer';
import { GROUPS } from '@/lib/guests/guest-filters';
import { explain } from '@/lib/language/explain';

/** The guest's answer, which a host can record for one who gave it by word. */
export const AnswerChoice = ({ guest }) => {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSaveGuest(guest.dayId);
  const answer = answerOf(guest);
  const save = (change) => mutate({ id: guest.id, ...change });
  const sizes = Array.from({ length: guest.partySize }, (_, at) => at + 1);
  return (
    <View className="gap-3 border-t border-hairline pt-3">
      <ChoiceChips
        label={t('guests.answer.label')}
        hint={answer === 'not_coming' && t('guests.answer.notComingHint')}
        options={GROUPS.answer.map((value) => ({
          value,
          label: t(`guests.filters.names.${value}`),
          disabled: isPending,
        }))}
        value={answer}
        onChange={(chosen) => chosen !== answer && save(changeToAnswer(answer, chosen))}
      />
      {answer === 'coming' && guest.partySize > 1 && (
        <ChoiceChips
          label={t('guests.answer.howMany')}
          options={sizes.map((value) => ({ value, label: String(value), disabled: isPending }))}
          value={guest.comingCount}
          onChange={(comingCount) => save({ coming: true, comingCount })}
        />
      )}
      {error && <Notice tone="bad">{explain(error, t)}</Notice>}
    </View>
  );
};
