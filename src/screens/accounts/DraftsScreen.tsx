import { useLinkTo } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Column, IconButton, Inline, PagedList, Row, RowGroup, Screen } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { atHand } from '../../hooks/data/useLoad';
import { useDraftList, type ListedDraft } from '../../hooks/forms/useDraftList';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { dropDraft } from '../../stores/drafts';
import { askFirst } from '../../stores/overlays';
import { showAge } from '../../utils/dates';

function DraftRow({ id, title, savedAt }: ListedDraft): ReactNode {
  const { t } = useLocale();
  const uid = useOwner();
  const linkTo = useLinkTo();
  const discard = (): void =>
    askFirst({
      title: t('accounts.drafts.discardQuestion'),
      text: title,
      action: t('accounts.drafts.discard'),
      destructive: true,
      onConfirm: () => dropDraft(uid, id),
    });
  return (
    <Inline>
      <Column fill>
        <RowGroup>
          <Row
            icon={FilePen}
            label={title}
            detail={showAge(savedAt)}
            onPress={() => linkTo(id.replace(/#.*/, ''))}
          />
        </RowGroup>
      </Column>
      <IconButton icon={Trash} label={t('accounts.drafts.discard')} onPress={discard} />
    </Inline>
  );
}

export function DraftsScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const drafts = useDraftList();
  return (
    <Screen fixed title={t('accounts.drafts.title')} subtitle={t('accounts.drafts.where')}>
      <PagedList
        source={atHand(drafts)}
        empty={{
          icon: FilePen,
          title: t('accounts.drafts.empty'),
          text: t('accounts.drafts.emptyHint'),
          action: { label: t('home.goHome'), onPress: () => go.popToTop() },
        }}
        renderItem={draft => <DraftRow {...draft} />}
      />
    </Screen>
  );
}
