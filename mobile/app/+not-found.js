import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/account/useUser';
import { startAt } from '@/lib/shell/routes';

const NotFoundScreen = () => {
  const home = useUser() ? '/' : '/sign-in';
  return (
    <Screen title="Karibu" back={false}>
      <EmptyState icon="compass-outline" title="There is no such page" message="The link may be old or mistyped.">
        <Button label="Go to the start" onPress={() => startAt(home)} />
      </EmptyState>
    </Screen>
  );
};

export default NotFoundScreen;
