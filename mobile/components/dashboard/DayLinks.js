import { router } from 'expo-router';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { dayPath, eventPath } from '@/lib/routes';

const OF_THE_DAY = [
  { path: 'guests', icon: 'people-outline', title: 'Guests', subtitle: 'Add, find and edit' },
  {
    path: 'invitations',
    icon: 'paper-plane-outline',
    title: 'Invitations',
    subtitle: 'Invite, remind and follow delivery',
  },
  { path: 'door', icon: 'qr-code-outline', title: 'Scanner', subtitle: 'Check guests in at the door' },
  { path: 'door-log', icon: 'list-outline', title: 'Door log', subtitle: 'Who came in, and a list to print' },
  { path: 'contributions', icon: 'gift-outline', title: 'Contributions', subtitle: 'Gifts and pledges' },
];

const OF_THE_EVENT = [
  { path: 'team', icon: 'shield-checkmark-outline', title: 'Team', subtitle: 'Editors and door scanners' },
  { path: 'edit', icon: 'create-outline', title: 'Edit event', subtitle: 'Names, language and card image' },
];

const Links = ({ links, hrefOf }) => (
  <RowGroup>
    {links.map(({ path, ...row }) => (
      <ListRow key={path} {...row} aria-label={row.title} onPress={() => router.push(hrefOf(path))} />
    ))}
  </RowGroup>
);

export const DayLinks = ({ day }) => (
  <>
    <Links links={OF_THE_DAY} hrefOf={(path) => dayPath(day, path)} />
    <Links links={OF_THE_EVENT} hrefOf={(path) => eventPath(day.eventId, path)} />
  </>
);
