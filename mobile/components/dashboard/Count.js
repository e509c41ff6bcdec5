import { router } from 'expo-router';
import { Pressable } from 'react-native';

/** "Checked in: 32, 50 people": how a figure is read out, however it is drawn. */
export const countLabel = ({ label, value, detail }) => [`${label}: ${value}`, detail].filter(Boolean).join(', ');

/** A figure that leads to the rows behind it. */
export const Count = ({ href, className, children, ...figure }) => (
  <Pressable
    role="button"
    aria-label={countLabel(figure)}
    onPress={() => router.push(href)}
    className={`active:opacity-60 ${className}`}
  >
    {children}
  </Pressable>
);
