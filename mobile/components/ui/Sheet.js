import { useTranslation } from 'react-i18next';
import { Modal, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCovered } from '@/hooks/ui/useIsCovered';
import { AboveKeyboard } from './AboveKeyboard';
import { GestureRoot } from './GestureRoot';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { SheetPanel } from './SheetPanel';

const GAP_ABOVE = 40;

/** iOS does not present a modal while another is leaving, so a sheet that follows a sheet waits this long. */
export const BETWEEN_SHEETS_MS = 150;

/**
 * A bottom sheet as tall as its content, which scrolls. A `tall` one fills the screen and brings its own list.
 * A name belongs in the `subtitle`, since a long one would swamp the title.
 * The modal around it holds the focus, and closes on Escape or Android's back button.
 */
export const Sheet = ({ open, title, subtitle, onClose, tall = false, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered(open);
  if (!open) return null;

  const content = (
    <View
      className={`gap-4 px-gutter ${tall ? 'flex-1' : ''}`}
      style={{ paddingBottom: insets.bottom + (tall ? 0 : 20) }}
    >
      <View className="-mb-2 -mr-2 flex-row items-center">
        <Text role="heading" aria-level={2} className="flex-1 py-2 text-xl font-semibold text-ink">
          {title}
        </Text>
        <IconButton icon="close" color="label" label={t('common.close')} onPress={onClose} className="self-start" />
      </View>
      {subtitle && (
        <Text numberOfLines={2} className="-mt-3 text-base text-label">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={() => onClose()}
    >
      <GestureRoot>
        <AboveKeyboard className="flex-1 bg-black/50">
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} className="absolute inset-0" />
          <View pointerEvents="box-none" className="w-full max-w-column flex-1 self-center">
            <SheetPanel tall={tall} gapAbove={insets.top + GAP_ABOVE} onClose={() => onClose()}>
              {content}
            </SheetPanel>
          </View>
        </AboveKeyboard>
      </GestureRoot>
    </Modal>
  );
};
