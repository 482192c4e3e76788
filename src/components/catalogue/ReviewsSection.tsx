import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import type { Model } from '../../../domain/catalogue/model';
import { useOwnReview, useReviews } from '../../hooks/catalogue/useOwners';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button, Loaded, Section, Txt } from '../ui';
import { RatingCard } from './RatingCard';
import { ReviewCard } from './ReviewCard';

const PREVIEWED = 2;

export function WriteReviewButton({ modelId }: { modelId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const written = useOwnReview(modelId).data;
  return (
    <Button
      look="outline"
      icon={PenLine}
      label={t(written ? 'catalogue.reviews.edit' : 'catalogue.reviews.write')}
      onPress={() => go.navigate('WriteReview', { modelId })}
    />
  );
}

export function ReviewsSection({ model: { id: modelId, rating } }: { model: Model }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const reviews = useReviews(modelId, PREVIEWED);
  return (
    <Section
      eyebrow={t('catalogue.reviews.eyebrow')}
      title={t('catalogue.reviews.title')}
      action={
        rating
          ? { label: t('common.seeAll'), onPress: () => go.navigate('Reviews', { modelId }) }
          : undefined
      }
    >
      {rating && <RatingCard rating={rating} />}
      <Loaded source={reviews} skeleton={[120]}>
        {latest =>
          latest.length === 0 ? (
            <Txt ink="soft">{t('catalogue.reviews.noneHint')}</Txt>
          ) : (
            latest.map(review => <ReviewCard key={review.id} review={review} brief />)
          )
        }
      </Loaded>
      <WriteReviewButton modelId={modelId} />
    </Section>
  );
}
