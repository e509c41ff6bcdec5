import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

const ROLES = {
  owner: { icon: 'key', tone: 'brand' },
  editor: { icon: 'create', tone: 'info' },
  scanner: { icon: 'qr-code', tone: 'neutral' },
};

export const RolePill = ({ role }) => {
  const { t } = useTranslation();
  return <Pill label={t(`events.roles.${role}`)} {...ROLES[role]} />;
};
