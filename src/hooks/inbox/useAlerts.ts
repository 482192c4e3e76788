import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { NOTICE_TEMPLATES, noticeText, type Notice } from '../../../domain/inbox/notice';
import { usePlatform } from '../../context/platform';
import { alertsStore } from '../../stores/alerts';
import { usePreferences } from '../accounts/usePreferences';
import { useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLocale } from '../useLocale';
import { useUnread } from './useInbox';

const LAUNCHED_AT = Date.now();

/** Raises a local notification for each new notice. The first one is when permission is asked for. */
export function useNoticeAlerts(): void {
  const { t, language } = useLocale();
  const { alerts } = usePlatform();
  const store = alertsStore(useOwner());
  const { newest } = useUnread();
  const mutedKinds = usePreferences().data?.mutedKinds;

  const raise = useEffectEvent(async (notice: Notice, mayAsk: boolean) => {
    const { kind } = NOTICE_TEMPLATES[notice.key];
    if (
      notice.key === 'welcome' ||
      mutedKinds?.includes(kind) ||
      !(await (mayAsk ? alerts.ask() : alerts.allowed()))
    )
      return;
    await alerts.show({
      id: notice.id,
      link: notice.link,
      ...noticeText(language, notice),
      channel: { id: kind, name: t(`inbox.kinds.${kind}`) },
    });
  });

  useEffect(() => {
    const { raisedUpTo } = store.getState();
    const fresh = newest.filter(notice => notice.createdAt > raisedUpTo);
    if (!mutedKinds || !fresh[0]) return;
    store.setState({ raisedUpTo: fresh[0].createdAt });
    // What was already waiting at launch never brings up the system's question.
    fresh.forEach(notice => void raise(notice, notice.createdAt > LAUNCHED_AT));
  }, [newest, mutedKinds, store]);
}

export function useAlertLinks(): void {
  const { alerts } = usePlatform();
  const open = useEffectEvent(useLinkTo());
  useEffect(() => alerts.onOpen(link => open(link)), [alerts]);
}

/** Asks for permission or, once the system no longer asks, opens its settings. */
export function useAlertPermission(): Action {
  const { alerts, openSettings } = usePlatform();
  return useAction({
    worksOffline: true,
    async run() {
      if ((await alerts.allowed()) || !(await alerts.ask())) await openSettings();
    },
  });
}
