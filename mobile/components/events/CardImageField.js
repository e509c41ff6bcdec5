import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

/** Shows and changes `cardImage`, from `useCardImage`. */
export const CardImageField = ({ cardImage: { uri, error, pick, remove } }) => {
  const { t } = useTranslation();
  return (
    <Field label={t('eventForm.image.label')} hint={t('eventForm.image.hint')} error={error}>
      {uri ? (
        <>
          <View className="overflow-hidden rounded-xl border border-line bg-neutral-soft">
            <Image
              alt={t('eventForm.image.title')}
              accessibilityLabel={t('eventForm.image.title')}
              source={{ uri }}
              resizeMode="contain"
              className="h-48 w-full"
            />
          </View>
          <View className="flex-row gap-2.5">
            <Button label={t('eventForm.image.change')} variant="secondary" small className="flex-1" onPress={pick} />
            <Button label={t('eventForm.image.remove')} variant="secondary" small className="flex-1" onPress={remove} />
          </View>
        </>
      ) : (
        <Button label={t('eventForm.image.choose')} icon="image-outline" variant="secondary" onPress={pick} />
      )}
    </Field>
  );
};
