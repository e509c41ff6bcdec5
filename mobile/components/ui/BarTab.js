import { Text } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

/** An icon over its label, in a bottom bar. With `chosen` true or false it is a tab, and otherwise a button. */
export const BarTab = ({ icon, label, chosen, className, ...props }) => (
  <Pressable
    role={chosen === undefined ? 'button' : 'tab'}
    aria-label={label}
    aria-selected={chosen}
    className={`min-h-14 items-center justify-center gap-0.5 px-2 active:opacity-60 ${className}`}
    {...props}
  >
    <Icon name={chosen ? icon : `${icon}-outline`} size={24} color={chosen ? 'tab' : 'muted'} />
    <Text numberOfLines={1} className={`max-w-28 text-xs font-semibold ${chosen ? 'text-tab' : 'text-muted'}`}>
      {label}
    </Text>
  </Pressable>
);
