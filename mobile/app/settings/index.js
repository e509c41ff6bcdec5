import { useTranslation } from 'react-i18next';
import { DefaultEventCard } from '@/components/account/DefaultEventCard';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { NameCard } from '@/components/account/NameCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { translated } from '@/components/language/translated';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useLanguageByRole } from '@/hooks/language/useLanguageByRole';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) return null;
  return (
    <Screen title={t('account.settings')}>
      <NameCard user={user} />
      <DefaultEventCard user={user} />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
};

export default translated(SettingsScreen, useLanguageByRole);
