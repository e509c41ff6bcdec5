import { Pill } from '@/components/ui/Pill';

const ROLES = {
  owner: { label: 'Owner', icon: 'key', tone: 'brand' },
  editor: { label: 'Editor', icon: 'create', tone: 'info' },
  scanner: { label: 'Scanner', icon: 'qr-code', tone: 'neutral' },
};

export const RolePill = ({ role }) => <Pill {...ROLES[role]} />;
