import { useState } from 'react';
import { DayForm } from '@/components/days/DayForm';
import { DeleteDayButton } from '@/components/days/DeleteDayButton';
import { TellGuestsSheet } from '@/components/days/TellGuestsSheet';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { detailsToTell, hasInvitationsOut } from '@/lib/days/change-of-plan';
import { dashboardPath, goBack } from '@/lib/shell/routes';

const EditDayScreen = () => {
  const { day } = useWorkspace();
  const { data: summary } = useSummary(day.id);
  const [news, setNews] = useState(null);
  const leave = () => goBack(dashboardPath(day));

  function askOrLeave(saved, fields) {
    const details = detailsToTell(fields, saved, Date.now());
    if (details.length > 0 && summary && hasInvitationsOut(summary)) setNews(details);
    else leave();
  }

  return (
    <DayForm title="Edit day" saveLabel="Save day" onSaved={askOrLeave}>
      <DeleteDayButton day={day} />
      {news && <TellGuestsSheet day={day} details={news} onClose={leave} />}
    </DayForm>
  );
};

export default EditDayScreen;
