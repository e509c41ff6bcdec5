import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askPath } from '@/lib/days/next-step';
import { dayPath } from '@/lib/shell/routes';
import { CountColumn, CountGroup } from './Count';

const PEOPLE = { coming: 'peopleComing', not_coming: 'peopleNotComing', no_answer: 'peopleNoAnswer' };

/** The guests' answers in people, which is what plates are ordered by. It shows once anyone has been asked or has said. */
export const AnswerCounts = ({ day, summary, offersToAsk }) => {
  const { t } = useTranslation();
  if (Object.values(PEOPLE).every((field) => summary[field] === 0)) return null;
  return (
    <Card>
      <CountGroup title={t('dashboard.answers.title')} unit={t('dashboard.answers.unit')}>
        {Object.entries(PEOPLE).map(([answer, field]) => (
          <CountColumn
            key={answer}
            label={t(`dashboard.answers.names.${answer}`)}
            count={summary[field]}
            detail={t('dashboard.answers.unit')}
            href={dayPath(day, `guests?filter=${answer}`)}
          />
        ))}
      </CountGroup>
      {offersToAsk && summary.noAnswer > 0 && (
        <Button small variant="secondary" label={t('dashboard.steps.ask')} onPress={() => router.push(askPath(day))} />
      )}
    </Card>
  );
};
