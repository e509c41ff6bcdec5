import { Image, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

/** Shows and changes `cardImage`, from `useCardImage`. */
export const CardImageField = ({ cardImage: { uri, error, pick, remove } }) => (
  <Field label="Card image (optional)" hint="Guests see it at the top of their card." error={error}>
    {uri ? (
      <>
        <View className="overflow-hidden rounded-xl border border-line bg-neutral-soft">
          <Image
            alt="The card image"
            accessibilityLabel="The card image"
            source={{ uri }}
            resizeMode="contain"
            className="h-48 w-full"
          />
        </View>
        <View className="flex-row gap-2.5">
          <Button label="Change photo" variant="secondary" small className="flex-1" onPress={pick} />
          <Button label="Remove photo" variant="secondary" small className="flex-1" onPress={remove} />
        </View>
      </>
    ) : (
      <Button label="Choose a photo" icon="image-outline" variant="secondary" onPress={pick} />
    )}
  </Field>
);
