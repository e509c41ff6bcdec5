import { useTranslation } from 'react-i18next';
import { DefaultEventCard } from '@/components/account/DefaultEventCard';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { NameCard } from '@/components/account/NameCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { LanguageSwitch } from '@/components/language/LanguageSwitch';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/account/useUser';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) return null;
  return (
    <Screen title={t('account.settings')}>
      <Card icon="language" title={t('common.language')}>
        <LanguageSwitch />
      </Card>
      <NameCard user={user} />
      <DefaultEventCard user={user} />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
};

export default SettingsScreen;
