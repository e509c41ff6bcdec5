import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { COLUMN_ROLES } from '@karibu/rules/paste/columns.js';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { columnTitle, examplesOf, isFilled } from '@/lib/imports/paste-columns';

const ColumnTile = ({ column, onPress }) => {
  const { t } = useTranslation();
  const label = column.isUnsure ? t('paste.columns.unsure') : t(`paste.roles.${column.role}.label`);
  const isAside = column.role === 'notes' || column.role === 'skip';
  return (
    <Pressable
      role="button"
      aria-label={`${columnTitle(column, t)}: ${label}`}
      onPress={onPress}
      className={`min-h-11 max-w-40 rounded-xl border px-3 py-1.5 active:opacity-60 ${isAside ? 'border-line bg-surface' : 'border-brand bg-blush'}`}
    >
      <Text numberOfLines={1} className="text-xs text-label">
        {column.heading || column.samples[0]}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text className={`text-sm font-semibold ${isAside ? 'text-ink' : 'text-heading'}`}>{label}</Text>
        <Icon name="chevron-down" size={14} color="label" />
      </View>
    </Pressable>
  );
};

const RoleOption = ({ label, detail, isChosen, onPress }) => (
  <Pressable
    role="radio"
    aria-label={label}
    aria-checked={isChosen}
    onPress={onPress}
    className="min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-60"
  >
    <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={24} color={isChosen ? 'brand' : 'muted'} />
    <View className="flex-1">
      <Text className="text-base text-ink">{label}</Text>
      <Text className="text-sm text-label">{detail}</Text>
    </View>
  </Pressable>
);

/** What each column of a pasted `table` was taken for. A tap on one changes that, through `onChoose(table, roles)`. */
export const PasteColumns = ({ table, onChoose }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const filled = table.columns.filter(isFilled);
  const choose = (role) => {
    setAsking(null);
    onChoose(table, { [asking.at]: role });
  };
  if (filled.length === 0) return null;
  return (
    <Section title={t('paste.columns.title')}>
      <View className="flex-row flex-wrap gap-2">
        {filled.map((column) => (
          <ColumnTile key={column.at} column={column} onPress={() => setAsking(column)} />
        ))}
      </View>
      {asking && (
        <Sheet
          open
          title={t('paste.columns.whatIsIn', { column: columnTitle(asking, t) })}
          onClose={() => setAsking(null)}
        >
          <Text numberOfLines={2} className="text-base text-label">
            {t('paste.columns.has', { examples: examplesOf(asking) })}
          </Text>
          <View role="radiogroup" aria-label={columnTitle(asking, t)}>
            {COLUMN_ROLES.map((role) => (
              <RoleOption
                key={role}
                label={t(`paste.roles.${role}.label`)}
                detail={t(`paste.roles.${role}.detail`)}
                isChosen={role === asking.role && !asking.isUnsure}
                onPress={() => choose(role)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
};
