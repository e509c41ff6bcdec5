import { Icon } from './Icon';
import { Pressable } from './Pressable';

export const IconButton = ({ icon, label, color, disabled, onPress, className = '', ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
    {...props}
  >
    <Icon name={icon} size={24} color={color} />
  </Pressable>
);
