import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useCardImageFailure } from '@/hooks/events/useCardImage';
import { eventPath } from '@/lib/shell/routes';

/** Says that a new event was saved without its image, and offers a retry. Otherwise it draws nothing. */
export const CardImageRetry = ({ event }) => {
  const failure = useCardImageFailure(event);
  const retry = useMutation({ mutationFn: () => failure.retry() });
  if (!failure) return null;
  return (
    <Card
      icon="alert"
      title="The card image was not uploaded"
      action={<IconButton icon="close" color="label" label="Dismiss" onPress={failure.dismiss} />}
    >
      <View role="alert">
        <Text className="text-sm text-label">The rest of the event is saved. {failure.message}</Text>
      </View>
      {failure.isBadPhoto ? (
        <Button label="Choose another photo" small onPress={() => router.push(eventPath(event.id, 'edit'))} />
      ) : (
        <Button label="Try again" icon="refresh" small busy={retry.isPending} onPress={retry.mutate} />
      )}
    </Card>
  );
};
