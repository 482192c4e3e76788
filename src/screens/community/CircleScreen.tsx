import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import type { Circle } from '../../../domain/community/circle';
import { nameIn } from '../../../domain/core/language';
import { CircleCard } from '../../components/community/CircleCard';
import { CircleMembers } from '../../components/community/CircleMembers';
import { ComingRides } from '../../components/community/ComingRides';
import { PostFeed } from '../../components/community/PostFeed';
import { Button, IconButton, LoadedScreen, Screen, Tabs } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useCircle, useMembership } from '../../hooks/community/useCircles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';

type Tab = 'posts' | 'rides' | 'members';

function MainButton({
  circle: { id: circleId, kind },
  tab,
}: {
  circle: Circle;
  tab: Tab;
}): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { joined, toggle } = useMembership(circleId);
  if (kind === 'group' && !joined)
    return <Button label={t('community.groups.joinFirst')} onPress={toggle} />;
  return tab === 'rides' ? (
    <Button
      icon={CalendarPlus}
      label={t('groupRides.organise')}
      onPress={() => go.navigate('PlanRide', { circleId })}
    />
  ) : (
    <Button
      icon={SquarePen}
      label={t('community.posts.write')}
      onPress={() => go.navigate('WritePost', { circleId })}
    />
  );
}

function CirclePage({ circle }: { circle: Circle }): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const share = useShare();
  const [tab, setTab] = useState<Tab>('posts');
  const { id: circleId, archived } = circle;
  const editable = useOwner() === circle.founderId && !archived;
  const tabs: Tab[] =
    circle.kind === 'group' ? ['posts', 'rides', 'members'] : ['posts', 'members'];
  const header = (
    <>
      <CircleCard circle={circle} />
      <Tabs
        tabs={tabs.map(value => ({ value, label: t(`community.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <Screen
      fixed
      title={t(circle.kind === 'group' ? 'community.kinds.group' : 'community.circle')}
      actions={
        <>
          {editable && (
            <IconButton
              icon={Pencil}
              label={t('community.groups.edit')}
              onPress={() => go.navigate('EditGroup', { circleId })}
            />
          )}
          <IconButton
            icon={Share2}
            label={t('common.share')}
            onPress={() => share(nameIn(language, circle))}
          />
        </>
      }
      footer={!archived && <MainButton circle={circle} tab={tab} />}
    >
      {tab === 'posts' && (
        <PostFeed
          atHome
          filter={{ circleIds: [circleId] }}
          header={header}
          empty={{
            icon: MessageSquareText,
            title: t('community.posts.none'),
            text: t('community.posts.noneHint'),
          }}
        />
      )}
      {tab === 'rides' && <ComingRides filter={{ circleId }} header={header} />}
      {tab === 'members' && <CircleMembers circle={circle} header={header} />}
    </Screen>
  );
}

export function CircleScreen({ route }: ScreenProps<'Circle'>): ReactNode {
  return (
    <LoadedScreen source={useCircle(route.params.circleId)}>
      {circle => <CirclePage circle={circle} />}
    </LoadedScreen>
  );
}
