import { useEffect, useRef } from 'react';
import { groupRideLink, REMINDER_LEAD } from '../../../domain/community/groupRide';
import { usePlatform } from '../../context/platform';
import { nextRidesFeed } from '../../services/community/groupRides';
import { showTime } from '../../utils/dates';
import { usePreferences } from '../accounts/usePreferences';
import { useOwner } from '../accounts/useSession';
import { useLive } from '../data/useLive';
import { useLocale } from '../useLocale';

const KIND = 'groupRides';

/** Keeps one local reminder for each coming ride of the rider's, and none for any other. */
export function useRideReminders(): void {
  const { t } = useLocale();
  const { alerts } = usePlatform();
  const rides = useLive({ key: ['nextRides'], feed: nextRidesFeed(useOwner()) }).data;
  const muted = usePreferences().data?.mutedKinds.includes(KIND);
  const lastCount = useRef(Infinity);

  useEffect(() => {
    if (!rides || muted === undefined) return;
    // Joining brings up the system's question. Launching the app does not.
    const joinedOne = !muted && rides.length > lastCount.current;
    lastCount.current = rides.length;
    const reminders = (muted ? [] : rides).map(({ id, title, startAt, meetName }) => ({
      id,
      at: startAt - REMINDER_LEAD,
      title: t('groupRides.reminder.title', { title }),
      body: t('groupRides.reminder.body', { time: showTime(startAt, 'time'), place: meetName }),
      link: groupRideLink(id),
      channel: { id: KIND, name: t(`inbox.kinds.${KIND}`) },
    }));

    let outdated = false;
    void Promise.resolve(joinedOne && alerts.ask()).then(() =>
      outdated ? undefined : alerts.schedule(KIND, reminders),
    );
    return () => void (outdated = true);
  }, [rides, muted, alerts, t]);
}
