import type { ReactNode } from 'react';
import type { Review } from '../../../domain/catalogue/review';
import { useOwner } from '../../hooks/accounts/useSession';
import { useRemoveReview } from '../../hooks/catalogue/useOwners';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { Authored } from '../../services/accounts/profiles';
import { askFirst } from '../../stores/overlays';
import { Byline } from '../accounts/Byline';
import { SafetyButton } from '../community/SafetyButton';
import { PhotoGrid } from '../media/Gallery';
import { Button, Card, Inline, Txt } from '../ui';
import { Stars } from './Stars';

function OwnerActions({ review }: { review: Review }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const removal = useRemoveReview(review);
  const remove = (): void =>
    askFirst({
      title: t('catalogue.reviews.deleteQuestion'),
      action: t('common.delete'),
      destructive: true,
      onConfirm: removal.start,
    });
  return (
    <Inline gap="md">
      <Button
        look="plain"
        label={t('common.edit')}
        onPress={() => go.navigate('WriteReview', { modelId: review.modelId })}
      />
      <Button look="plain" label={t('common.delete')} busy={removal.pending} onPress={remove} />
    </Inline>
  );
}

export function ReviewCard({
  review,
  brief,
}: {
  review: Authored<Review>;
  brief?: boolean;
}): ReactNode {
  const own = useOwner() === review.userId;
  return (
    <Card role="article">
      <Byline author={review.author} at={review.createdAt}>
        <SafetyButton type="review" id={review.id} authorId={review.userId} />
      </Byline>
      <Stars rating={review.rating} />
      <Txt numberOfLines={brief ? 5 : undefined}>{review.text}</Txt>
      <PhotoGrid urls={brief ? review.photoUrls.slice(0, 3) : review.photoUrls} />
      {own && <OwnerActions review={review} />}
    </Card>
  );
}
