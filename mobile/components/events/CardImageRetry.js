import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useCardImageFailure } from '@/hooks/events/useCardImage';
import { eventPath } from '@/lib/shell/routes';

/** Says that a new event was saved without its image, and offers a retry. Otherwise it draws nothing. */
export const CardImageRetry = ({ event }) => {
  const { t } = useTranslation();
  const failure = useCardImageFailure(event);
  const retry = useMutation({ mutationFn: () => failure.retry() });
  if (!failure) return null;
  return (
    <Card
      icon="alert"
      title={t('eventForm.image.failed')}
      action={<IconButton icon="close" color="label" label={t('events.notices.dismiss')} onPress={failure.dismiss} />}
    >
      <View role="alert">
        <Text className="text-sm text-label">{t('eventForm.image.restIsSaved', { reason: failure.message })}</Text>
      </View>
      {failure.isBadPhoto ? (
        <Button
          label={t('eventForm.image.chooseAnother')}
          small
          onPress={() => router.push(eventPath(event.id, 'edit'))}
        />
      ) : (
        <Button label={t('common.tryAgain')} icon="refresh" small busy={retry.isPending} onPress={retry.mutate} />
      )}
    </Card>
  );
};
