import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { COLORS } from '@/constants/colors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export const SearchBox = ({ label, placeholder = label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={COLORS.label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 rounded-full bg-neutral-soft px-11 text-[16px] text-ink web:outline-ink"
        {...props}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" color="label" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
};
