import { DefaultEventCard } from '@/components/account/DefaultEventCard';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { NameCard } from '@/components/account/NameCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/account/useUser';

const SettingsScreen = () => {
  const user = useUser();
  if (!user) return null;
  return (
    <Screen title="Settings">
      <NameCard user={user} />
      <DefaultEventCard user={user} />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
};

export default SettingsScreen;
