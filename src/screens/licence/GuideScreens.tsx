import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { textIn } from '../../../domain/input/bilingual';
import type { Lesson, Tip } from '../../../domain/licence/guides';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { Card, Column, PagedList, Screen, Txt } from '../../components/ui';
import type { Paged } from '../../hooks/data/usePages';
import { useLessons, useTips } from '../../hooks/licence/useLicence';
import { useLocale } from '../../hooks/useLocale';

const ICONS = { tips: Lightbulb, lessons: CirclePlay };

function Guides({
  kind,
  source,
}: {
  kind: keyof typeof ICONS;
  source: Paged<Tip | Lesson>;
}): ReactNode {
  const { t, language } = useLocale();
  return (
    <Screen fixed title={t(`licence.${kind}.title`)}>
      <PagedList
        source={source}
        empty={{
          icon: ICONS[kind],
          title: t(`licence.${kind}.none`),
          text: t('licence.comeBack'),
          action: { label: t('common.refresh'), onPress: () => void source.reload() },
        }}
        renderItem={guide => (
          <Card>
            {'videoUrl' in guide && (
              <VideoPlayer
                inWebView
                url={guide.videoUrl}
                coverUrl={guide.coverUrl}
                title={textIn(language, guide.title)}
              />
            )}
            <Column gap="xs">
              <Txt kind="eyebrow" ink="accent">
                {t(`licence.subjects.${guide.subject}`)}
              </Txt>
              <Txt kind="name" role="heading">
                {textIn(language, guide.title)}
              </Txt>
              <Txt ink="soft">{textIn(language, guide.text)}</Txt>
            </Column>
          </Card>
        )}
      />
    </Screen>
  );
}

export function TipsScreen(): ReactNode {
  return <Guides kind="tips" source={useTips()} />;
}

export function LessonsScreen(): ReactNode {
  return <Guides kind="lessons" source={useLessons()} />;
}
