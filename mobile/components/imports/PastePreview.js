import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { inWords } from '@karibu/rules/phrase.js';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { onOneLine } from '@/lib/words';
import { PastedRowSheet } from './PastedRowSheet';
import { sizeInWords } from './SizeChips';

const LONGEST_SHOWN = 200;
const SECTIONS = ['faults', 'phoneless', 'differing', 'repeats', 'ready', 'passedOver'];

const shownText = ({ text }) => onOneLine(text.slice(0, LONGEST_SHOWN));

// Guests who are listed already are only counted, since they may be hundreds and need nothing.
const itemsOf = (sorted) =>
  SECTIONS.filter((section) => sorted[section].length > 0).flatMap((section) => [
    { id: section, section, rows: sorted[section] },
    ...(section === 'repeats' ? [] : sorted[section].map((row) => ({ id: row.line, section, row }))),
  ]);

const Heading = ({ section, rows, onAcceptNoPhone }) => {
  const { t } = useTranslation();
  const count = rows.length;
  return (
    <View className="gap-2 px-gutter pb-2 pt-4">
      <Section title={t(`paste.${section}.title`, { count })} note={t(`paste.${section}.note`)} />
      {section === 'phoneless' && (
        <Button
          label={t('paste.phoneless.add', { count })}
          variant="secondary"
          small
          onPress={() => onAcceptNoPhone(rows)}
        />
      )}
    </View>
  );
};

const Row = ({ section, row, onPress }) => {
  const { t } = useTranslation();
  const { line, guest, holder, error } = row;
  if (section === 'passedOver') {
    return <ListRow title={shownText(row)} subtitle={t('paste.row.title', { line })} onPress={onPress} />;
  }
  if (error) {
    return (
      <ListRow title={shownText(row)} onPress={onPress}>
        <Text className="text-sm text-warn">{t('paste.row.fault', { line, reason: inWords(error, t) })}</Text>
      </ListRow>
    );
  }
  const size =
    section === 'differing'
      ? t('paste.differing.change', { from: sizeInWords(holder.partySize, t), to: sizeInWords(guest.partySize, t) })
      : t('common.count.people', { count: guest.partySize ?? 1 });
  return (
    <ListRow
      title={guest.name}
      subtitle={`${guest.phone ? formatPhone(guest.phone) : t('paste.noPhone')} · ${size}`}
      onPress={onPress}
    >
      {section === 'ready' && Boolean(guest.notes) && (
        <Text numberOfLines={2} className="text-xs text-label">
          {onOneLine(guest.notes)}
        </Text>
      )}
    </ListRow>
  );
};

/** Every row of a paste as it was read, faults first, under `children`. They wait while a column is in question. */
export const PastePreview = ({ paste, children }) => {
  const { sorted, columnQuestion, corrections, correctRow, acceptNoPhone, busy } = paste;
  const [correcting, setCorrecting] = useState(null);
  const isWaiting = Boolean(columnQuestion);
  const items = useMemo(() => (isWaiting ? [] : itemsOf(sorted)), [isWaiting, sorted]);
  return (
    <>
      <List
        tabIndex={0}
        data={items}
        extraData={busy}
        getItemType={({ section, row }) => (row ? section : 'heading')}
        renderItem={({ item: { section, row, rows } }) =>
          row ? (
            <Row section={section} row={row} onPress={() => !busy && setCorrecting(row)} />
          ) : (
            <Heading section={section} rows={rows} onAcceptNoPhone={acceptNoPhone} />
          )
        }
        ListHeaderComponent={<View className="gap-gutter p-gutter pb-1">{children}</View>}
      />
      {correcting && (
        <PastedRowSheet
          row={correcting}
          correction={corrections.get(correcting.text)}
          onCorrect={correctRow}
          onClose={() => setCorrecting(null)}
        />
      )}
    </>
  );
};
