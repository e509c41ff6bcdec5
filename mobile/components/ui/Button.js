import { ActivityIndicator, Text } from 'react-native';
import { COLORS } from '@/constants/colors';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const VARIANTS = {
  primary: { box: 'bg-brand', text: 'text-surface', color: 'surface' },
  secondary: { box: 'border border-line bg-surface', text: 'text-heading', color: 'heading' },
  quiet: { box: '', text: 'text-heading', color: 'heading' },
  danger: { box: 'border border-bad bg-surface', text: 'text-bad', color: 'bad' },
  destructive: { box: 'bg-bad', text: 'text-surface', color: 'surface' },
};

/** `variant` is a key of `VARIANTS`. `busy` shows a spinner and takes no taps. `className` is for placing it. */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  onPress,
  className = '',
  ...props
}) => {
  const { box, text, color } = VARIANTS[variant];
  const size = small ? 'min-h-11 px-3' : 'min-h-12 px-4';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${size} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={COLORS[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text className={`shrink text-center font-semibold ${small ? 'text-sm' : 'text-base'} ${text}`}>{label}</Text>
    </Pressable>
  );
};
