import { uniqBy } from 'es-toolkit/array/uniqBy';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { OPEN_KINDS } from '../../../domain/community/circle';
import { nameIn } from '../../../domain/core/language';
import { useCircles, useJoinedCircles } from '../../hooks/community/useCircles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { IconButton, Loaded, Note, Row, RowGroup, Sheet } from '../ui';
import { CircleFace } from './CircleRow';

/** The rider's own circles, and then the largest in which anyone may post. */
function Places({ onChoose }: { onChoose: (circleId: string) => void }): ReactNode {
  const { t, language } = useLocale();
  const joined = useJoinedCircles().filter(circle => !circle.archived);
  const largest = useCircles({ kinds: OPEN_KINDS });
  const circles = uniqBy([...joined, ...(largest.data ?? [])], circle => circle.id);
  return (
    <Loaded source={largest} skeleton={[56, 56, 56]}>
      {() =>
        circles.length === 0 ? (
          <Note text={t('community.noneHint')} />
        ) : (
          <RowGroup>
            {circles.map(circle => (
              <Row
                key={circle.id}
                leading={<CircleFace circle={circle} size={40} />}
                label={nameIn(language, circle)}
                onPress={() => onChoose(circle.id)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}

export function WriteButton(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [open, setOpen] = useState(false);
  const choose = (circleId: string): void => {
    setOpen(false);
    go.navigate('WritePost', { circleId });
  };
  return (
    <>
      <IconButton
        icon={SquarePen}
        label={t('community.posts.write')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={t('community.posts.where')} onClose={() => setOpen(false)}>
          <Places onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
