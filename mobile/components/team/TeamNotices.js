import { useTranslation } from 'react-i18next';
import { formatPhone } from '@karibu/rules/phone.js';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDismissNotice, useNotices } from '@/hooks/team/useNotices';
import { explain } from '@/lib/language/explain';

const TeamNotice = ({ notice: { id, kind, eventTitle, phone } }) => {
  const { t } = useTranslation();
  const { mutate, isPending } = useDismissNotice(id);
  const dismiss = () => mutate(null, { onError: (error) => toast(explain(error, t), 'bad') });
  return (
    <Notice
      tone="warn"
      action={
        <IconButton
          icon="close"
          color="label"
          label={t('events.notices.dismiss')}
          disabled={isPending}
          onPress={dismiss}
          className="-my-2 -mr-2"
        />
      }
    >
      {t(`events.notices.${kind}`, { title: eventTitle, phone: phone && formatPhone(phone) })}
    </Notice>
  );
};

/** What has happened to the user's teams while they were not looking; with `eventId`, to that one alone. */
export const TeamNotices = ({ eventId }) => {
  const { data: notices = [] } = useNotices();
  return notices
    .filter((notice) => !eventId || notice.eventId === eventId)
    .map((notice) => <TeamNotice key={notice.id} notice={notice} />);
};
