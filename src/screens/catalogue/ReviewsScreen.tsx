import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { modelTitle } from '../../../domain/catalogue/published';
import { RatingCard } from '../../components/catalogue/RatingCard';
import { ReviewCard } from '../../components/catalogue/ReviewCard';
import { WriteReviewButton } from '../../components/catalogue/ReviewsSection';
import { PagedList, Screen } from '../../components/ui';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useLiveModel } from '../../hooks/catalogue/useModel';
import { useReviews } from '../../hooks/catalogue/useOwners';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactNode {
  const { modelId } = route.params;
  const { t, language } = useLocale();
  const card = useModelCard(modelId);
  const rating = useLiveModel(modelId).data?.rating;
  const reviews = useReviews(modelId);
  return (
    <Screen
      fixed
      title={t('catalogue.reviews.title')}
      subtitle={card && modelTitle(language, card)}
      footer={<WriteReviewButton modelId={modelId} />}
    >
      <PagedList
        source={reviews}
        header={rating && <RatingCard rating={rating} />}
        empty={{
          icon: Star,
          title: t('catalogue.reviews.none'),
          text: t('catalogue.reviews.noneHint'),
        }}
        renderItem={review => <ReviewCard review={review} />}
      />
    </Screen>
  );
}
