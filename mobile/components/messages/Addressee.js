import { Text } from 'react-native';

/** Whom a sheet is about. It stands under the title, which a long name would swamp. */
export const Addressee = ({ name }) => (
  <Text numberOfLines={2} className="-mt-3 text-base text-label">
    {name}
  </Text>
);
