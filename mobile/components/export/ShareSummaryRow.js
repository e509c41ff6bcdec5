import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/Toast';
import { summaryText } from '@/lib/export/summary-text';
import { shareText } from '@/lib/messages/share-text';

/** Shows the day's figures as a few lines, and passes them on. Until `summary` has loaded it draws nothing. */
export const ShareSummaryRow = ({ event, day, summary }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!summary) return null;
  const text = summaryText(event, day, summary);

  async function share() {
    const outcome = await shareText(text).catch((cause) => {
      throw new Error('export.summary.notShared', { cause });
    });
    if (outcome === 'copied') toast(t('export.summary.copied'));
  }
  return (
    <>
      <ListRow icon="share-social-outline" title={t('export.summary.title')} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title={t('export.summary.title')}
        confirmLabel={t('export.summary.share')}
        onConfirm={share}
        onClose={() => setOpen(false)}
      >
        <Text selectable lang={event.language} className="rounded-xl bg-neutral-soft p-3 text-base text-ink">
          {text}
        </Text>
      </ConfirmSheet>
    </>
  );
};
