import { Text } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { countOf, formatCount, peopleOf } from '@/lib/words';

const MOST_SHOWN = 50;

const Rows = ({ title, rows, children }) =>
  rows.length > 0 && (
    <Section title={title} note={rows.length > MOST_SHOWN && `And ${formatCount(rows.length - MOST_SHOWN)} more.`}>
      <RowGroup>{rows.slice(0, MOST_SHOWN).map(children)}</RowGroup>
    </Section>
  );

/** How each pasted line was read, so that the host sees it before anyone is added. */
export const PastePreview = ({ ready, leftOut }) => (
  <>
    <Rows title={`${countOf(leftOut.length, 'line')} left out`} rows={leftOut}>
      {({ line, text, message }) => (
        <ListRow key={line} title={text.trim()}>
          <Text className="text-sm text-warn">
            Line {line}: {message}
          </Text>
        </ListRow>
      )}
    </Rows>
    <Rows title={`${countOf(ready.length, 'guest')} ready`} rows={ready}>
      {({ line, name, phone, partySize }) => (
        <ListRow key={line} title={name} subtitle={`${formatPhone(phone)} · ${peopleOf(partySize)}`} />
      )}
    </Rows>
  </>
);
