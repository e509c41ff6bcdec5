import { useState } from 'react';
import { View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { Card, Fact } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { peopleOf } from '@/lib/words';
import { CannotComeSwitch } from './CannotComeSwitch';
import { GuestEditor } from './GuestEditor';

/** Who the guest is, edited in place. */
export const GuestDetails = ({ event, guest }) => {
  const [editing, setEditing] = useState(false);
  if (editing) return <GuestEditor event={event} guest={guest} onClose={() => setEditing(false)} />;
  return (
    <Card
      icon="person"
      title={guest.name}
      action={
        <IconButton
          icon="create-outline"
          color="heading"
          label="Edit guest"
          className="-mr-2"
          onPress={() => setEditing(true)}
        />
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <Fact className="grow" label="Phone" value={formatPhone(guest.phone)} />
        <Fact className="grow" label="Party size" value={peopleOf(guest.partySize)} />
      </View>
      {guest.notes !== '' && <Fact label="Notes" value={guest.notes} />}
      {!guest.checkedInAt && <CannotComeSwitch guest={guest} />}
    </Card>
  );
};
