import { router } from 'expo-router';
import { Pressable } from 'react-native';

/**
 * A figure that leads to the rows behind it, read out as "Checked in: 32, 50 people". So that voice control finds it,
 * `children` give their words in that order too, and are reversed where the value is drawn first.
 */
export const Count = ({ label, value, detail, href, className, children }) => (
  <Pressable
    role="button"
    aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
    onPress={() => router.push(href)}
    className={`active:opacity-60 ${className}`}
  >
    {children}
  </Pressable>
);
