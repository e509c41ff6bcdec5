import { Children } from 'react';
import { Text, View } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const ROW = 'min-h-14 flex-row items-center gap-3 bg-surface px-gutter py-2.5';

/** A row of a list. With `onPress` it is a button, so `right` and `children` must then hold no controls. */
export const ListRow = ({ icon, title, subtitle, right, onPress, children, ...props }) => {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="brand" />}
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-base font-medium text-ink">
          {title}
        </Text>
        {Boolean(subtitle) && <Text className="text-sm text-label">{subtitle}</Text>}
        {children}
      </View>
      {right && <View>{right}</View>}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:bg-neutral-soft`} {...props}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
};

export const Divider = () => <View className="h-px bg-hairline" />;

/** A card of rows with lines between them. */
export const RowGroup = ({ children }) => (
  <View className="overflow-hidden rounded-xl border border-line bg-surface">
    {Children.toArray(children).map((row, index) => (
      <View key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </View>
    ))}
  </View>
);
