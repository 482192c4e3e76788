import type { ReactNode } from 'react';
import { modelTitle } from '../../../domain/catalogue/published';
import { MAX_REVIEW_PHOTOS, type Review } from '../../../domain/catalogue/review';
import { StarsField } from '../../components/catalogue/Stars';
import { PhotoField } from '../../components/media/PhotoField';
import { LoadedScreen, Screen, SubmitButton, TextField } from '../../components/ui';
import { useModelOutline, type ModelOutline } from '../../hooks/catalogue/useModel';
import { useOwnReview, useReviewForm } from '../../hooks/catalogue/useOwners';
import { both } from '../../hooks/data/useLoad';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function ReviewForm({
  model,
  existing,
}: {
  model: ModelOutline;
  existing: Review | null;
}): ReactNode {
  const { t, language } = useLocale();
  const form = useReviewForm(model, existing);
  return (
    <Screen
      title={t(existing ? 'catalogue.reviews.edit' : 'catalogue.reviews.write')}
      subtitle={modelTitle(language, model)}
      footer={<SubmitButton form={form} label={t('common.publish')} />}
    >
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('media.photos')}
        max={MAX_REVIEW_PHOTOS}
      />
      <StarsField control={form.control} name="rating" label={t('catalogue.reviews.rating')} />
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('catalogue.reviews.text')}
        placeholder={t('catalogue.reviews.prompt')}
      />
    </Screen>
  );
}

export function WriteReviewScreen({ route }: ScreenProps<'WriteReview'>): ReactNode {
  const { modelId } = route.params;
  const source = both(useModelOutline(modelId), useOwnReview(modelId));
  return (
    <LoadedScreen source={source}>
      {([model, existing]) => <ReviewForm model={model} existing={existing} />}
    </LoadedScreen>
  );
}
