import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useDismissGate, useGates } from '@/hooks/door-hosts/useGates';
import { useVenueWording } from '@/hooks/door-hosts/useVenueWording';
import { silentGates } from '@/lib/door-hosts/gates';
import { explain } from '@/lib/language/explain';
import { doorTime } from '@/lib/scanner/wording';

/** A notice for each gate that a host should walk over to. */
export const GateAlarms = ({ day }) => {
  const wording = useVenueWording();
  const { t } = wording;
  const dismiss = useDismissGate(day.id);
  return silentGates(useGates(day.id), t).map(({ id, title, lastSeenAt }) => (
    <Notice
      key={id}
      tone="warn"
      icon="cloud-offline-outline"
      action={
        <Button
          label={t('doorHosts.gates.dismiss')}
          aria-label={t('doorHosts.gates.dismissOne', { name: title })}
          variant="secondary"
          small
          busy={dismiss.isPending && dismiss.variables === id}
          onPress={() => dismiss.mutate(id, { onError: (error) => toast(explain(error, t), 'bad') })}
        />
      }
    >
      {t('doorHosts.gates.alarm', { name: title, time: doorTime(lastSeenAt, wording) })}
    </Notice>
  ));
};

const FoldedAlarms = ({ day, names }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-warn-soft px-3 active:opacity-70"
      >
        <Icon name="cloud-offline-outline" color="warn" />
        <Text numberOfLines={1} className="flex-1 text-sm font-semibold text-warn">
          {t('doorHosts.gates.silentOnes', { names })}
        </Text>
        <Icon name="chevron-forward" color="warn" />
      </Pressable>
      <Sheet open={open} title={t('doorHosts.gates.title')} onClose={() => setOpen(false)}>
        <GateAlarms day={day} />
      </Sheet>
    </>
  );
};

/** The same in one row that opens them, however many there are. */
export const GateAlarmsRow = ({ day }) => {
  const silent = silentGates(useGates(day.id), useTranslation().t);
  return silent.length > 0 && <FoldedAlarms day={day} names={silent.map(({ title }) => title)} />;
};
