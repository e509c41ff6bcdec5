import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { cardImageUri } from '@/lib/events/card-image-uri';

/** Lies over a `Cover`, which crops the card image, and shows that image whole at a tap. */
export const WholeImageButton = ({ event }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!event.cardImageKey) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('eventForm.image.showWhole')}
        onPress={() => setOpen(true)}
        className="absolute inset-0 active:bg-black/10"
      />
      <Sheet tall open={open} title={t('eventForm.image.title')} onClose={() => setOpen(false)}>
        <Image
          alt={t('eventForm.image.title')}
          accessibilityLabel={t('eventForm.image.title')}
          source={{ uri: cardImageUri(event) }}
          resizeMode="contain"
          className="mb-gutter w-full flex-1"
        />
      </Sheet>
    </>
  );
};
