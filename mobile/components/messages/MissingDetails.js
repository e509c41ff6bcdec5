import { router } from 'expo-router';
import { missingDetails } from '@karibu/rules/templates.js';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { dayPath } from '@/lib/shell/routes';

export const MissingDetails = ({ day }) => {
  const missing = missingDetails(day);
  if (missing.length === 0) return null;
  const add = () => router.push(dayPath(day, 'edit'));
  return (
    <Notice
      tone="warn"
      action={
        <Button small variant="secondary" label="Add" aria-label={`Add the ${missing.join(' and ')}`} onPress={add} />
      }
    >
      This day has no {missing.join(' or ')} yet, so the SMS leaves {missing.length > 1 ? 'them' : 'it'} out.
    </Notice>
  );
};
