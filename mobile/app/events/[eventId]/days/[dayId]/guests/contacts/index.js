import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { AddChosenButton } from '@/components/imports/AddChosenButton';
import { LimitedAccessNotice, NoContacts } from '@/components/imports/ContactAccess';
import { ContactList } from '@/components/imports/ContactList';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useContacts } from '@/hooks/imports/useContacts';
import { useImportGuests } from '@/hooks/imports/useImportGuests';
import { useLeaveOnceSaved } from '@/hooks/imports/useLeaveOnceSaved';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { explain } from '@/lib/language/explain';
import { dayPath } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';

const MOST_NAMED = 3;

const LeftOut = ({ added, rejected, guests }) => {
  const { t } = useTranslation();
  const named = rejected.slice(0, MOST_NAMED).map(({ line, message }) => `${guests[line - 1].name}: ${message}`);
  return (
    <Notice tone="warn">{[t('contacts.leftOut', { count: added, left: rejected.length }), ...named].join('\n')}</Notice>
  );
};

const ContactsScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const guestList = dayPath(day, 'guests');
  const { query, choices } = useContacts(event, day.id);
  const [chosen, setChosen] = useState(new Map());
  const { mutate, isPending, error, data: result, variables } = useImportGuests(day.id);
  const add = () => mutate({ guests: [...chosen.values()] }, { onSuccess: () => setChosen(new Map()) });

  const isComplete = result?.rejected.length === 0 && chosen.size === 0;
  useLeaveOnceSaved(guestList, isComplete && t('paste.added', { count: result.added }));

  const footer = choices.length > 0 && (
    <>
      {error && <Notice tone="bad">{explain(error, t)}</Notice>}
      {result?.rejected.length > 0 && <LeftOut {...result} guests={variables.guests} />}
      <AddChosenButton count={chosen.size} busy={isPending} onPress={add} />
    </>
  );
  return (
    <Screen
      title={t('contacts.title')}
      subtitle={dayName(day, languageOf(t))}
      back={guestList}
      scroll={choices.length === 0}
      footer={footer}
    >
      <QueryState query={query}>
        {({ access }) =>
          choices.length === 0 ? (
            <NoContacts access={access} day={day} />
          ) : (
            <>
              {access === 'limited' && <LimitedAccessNotice day={day} />}
              <ContactList choices={choices} chosen={chosen} onChange={isPending ? () => {} : setChosen} />
            </>
          )
        }
      </QueryState>
      <UnsavedChanges when={chosen.size > 0} />
    </Screen>
  );
};

export default ContactsScreen;
