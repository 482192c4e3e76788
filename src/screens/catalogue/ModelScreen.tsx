import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { modelTitle } from '../../../domain/catalogue/published';
import { nameIn } from '../../../domain/core/language';
import { HeartButton } from '../../components/accounts/HeartButton';
import { ModelActions } from '../../components/catalogue/ModelActions';
import { ModelSummary } from '../../components/catalogue/ModelSummary';
import { OwnerPricesSection } from '../../components/catalogue/OwnerPricesSection';
import { ReviewsSection } from '../../components/catalogue/ReviewsSection';
import { Rivals } from '../../components/catalogue/Rivals';
import { SpecTable } from '../../components/catalogue/SpecTable';
import { ModelCircle } from '../../components/community/ModelCircle';
import { UsedOfModel } from '../../components/market/UsedOfModel';
import { Gallery } from '../../components/media/Gallery';
import { IconButton, Loaded, LoadedScreen, Screen, Txt } from '../../components/ui';
import { useCompareList } from '../../hooks/catalogue/useCompare';
import { useCountedView, useLiveModel, useModelOutline } from '../../hooks/catalogue/useModel';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';
import { ExhaustSounds } from '../../components/articles/ExhaustSounds';
import { ModelArticles } from '../../components/articles/ModelArticles';

export function ModelScreen({ route }: ScreenProps<'Model'>): ReactNode {
  const { modelId } = route.params;
  const { t, language } = useLocale();
  const go = useGo();
  const share = useShare();
  const compared = useCompareList().modelIds.length;
  const detail = useLiveModel(modelId);
  const outline = useModelOutline(modelId);
  useCountedView(modelId);

  return (
    <LoadedScreen source={outline}>
      {model => (
        <Screen
          heading={
            <Txt kind="name" numberOfLines={1}>
              {nameIn(language, model)}
            </Txt>
          }
          actions={
            <>
              {compared > 0 && (
                <IconButton
                  icon={GitCompareArrows}
                  label={t('catalogue.compare.list')}
                  count={compared}
                  onPress={() => go.navigate('Compare')}
                />
              )}
              <HeartButton kind="model" id={modelId} />
              <IconButton
                icon={Share2}
                label={t('common.share')}
                onPress={() => share(modelTitle(language, model))}
              />
            </>
          }
          footer={<ModelActions modelId={modelId} />}
        >
          <Gallery urls={model.photoUrls} />
          <ModelSummary model={model} views={detail.data?.viewCount7d} />
          <SpecTable model={model} />
          <Loaded source={detail} skeleton={[240, 160]}>
            {loaded => (
              <>
                <ExhaustSounds models={[loaded]} />
                <OwnerPricesSection model={loaded} />
                <ReviewsSection model={loaded} />
              </>
            )}
          </Loaded>
          <ModelCircle modelId={modelId} />
          <ModelArticles modelId={modelId} />
          <UsedOfModel modelId={modelId} />
          <Rivals model={model} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
