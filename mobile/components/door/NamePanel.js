import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SearchBox } from '@/components/ui/SearchBox';
import { codeEnding, countNamesakes } from '@/lib/scanner/namesakes';

// Nobody scrolls far with a queue waiting; another letter is quicker.
const MOST_ROWS = 15;
// Namesakes are looked for well past the last row, but not through thousands at each letter.
const MOST_COMPARED = 300;

const Hint = ({ children }) => <Text className="py-2 text-center text-base text-label">{children}</Text>;

const Match = ({ guest, namesakes, onPress }) => {
  const { t } = useTranslation();
  const { name, partySize, checkedInAt, checkedInCount } = guest;
  const arrival =
    checkedInCount < partySize ? (
      <Pill tone="warn" icon="people" label={t('door.name.someIn', { inside: checkedInCount, size: partySize })} />
    ) : (
      <Pill tone="good" icon="checkmark" label={t('door.name.allIn')} />
    );
  return (
    <ListRow
      title={name}
      subtitle={t('door.party', { count: partySize })}
      right={checkedInAt && arrival}
      onPress={onPress}
    >
      {namesakes > 1 && (
        <>
          <Text className="text-sm font-semibold text-warn">{t('door.name.namesakes', { count: namesakes })}</Text>
          <Text className="text-sm font-semibold text-ink">
            {t('door.name.codeEnds', { digits: codeEnding(guest) })}
          </Text>
        </>
      )}
    </ListRow>
  );
};

const Matches = ({ day, query, onPick }) => {
  const { t } = useTranslation();
  if (day.phase !== 'ready') return <Hint>{t('door.name.noList')}</Hint>;
  if (day.counts.guests === 0) return <Hint>{t('door.name.noGuests')}</Hint>;
  if (query.trim() === '') return <Hint>{t('door.name.hint')}</Hint>;

  const { ids, isNear } = day.search(query);
  if (ids.length === 0) return <Hint>{t('door.name.nobody')}</Hint>;
  const guests = ids.slice(0, MOST_COMPARED).map(day.byId);
  const namesakes = countNamesakes(guests).slice(0, MOST_ROWS);
  return (
    <>
      {isNear && <Notice icon="search">{t('door.name.nearest')}</Notice>}
      <RowGroup>
        {guests.slice(0, MOST_ROWS).map((guest, at) => (
          <Match key={guest.id} guest={guest} namesakes={namesakes[at]} onPress={() => onPick(guest.id)} />
        ))}
      </RowGroup>
      {namesakes.some((count) => count > 1) && (
        <Notice tone="warn" icon="people">
          {t('door.name.tellApart')}
        </Notice>
      )}
      {ids.length > MOST_ROWS && <Hint>{t('door.name.more', { count: ids.length - MOST_ROWS })}</Hint>}
    </>
  );
};

/**
 * The names are hidden while the panel `isCovered` by a result card, so that a stray tap cannot swap its guest.
 * `onWalkIn`, which only hosts are given, gets the name that was typed.
 */
export const NamePanel = ({ day, query, isCovered, onQuery, onPick, onStart, onWalkIn }) => {
  const { t } = useTranslation();

  function change(text) {
    onQuery(text);
    onStart();
  }

  function pick(guestId) {
    Keyboard.dismiss();
    onPick(guestId);
  }

  function walkIn() {
    Keyboard.dismiss();
    onWalkIn(query);
  }

  return (
    <>
      <View className="border-b border-hairline bg-surface px-gutter py-2.5">
        <SearchBox
          label={t('door.name.search')}
          value={query}
          onChangeText={change}
          onFocus={onStart}
          autoFocus
          selectTextOnFocus
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className={isCovered ? 'hidden' : ''}
        contentContainerClassName="gap-2.5 p-gutter"
      >
        <Matches day={day} query={query} onPick={pick} />
        {onWalkIn && (
          <Button label={t('door.offers.walkIn')} icon="person-add-outline" variant="secondary" onPress={walkIn} />
        )}
      </ScrollView>
    </>
  );
};
