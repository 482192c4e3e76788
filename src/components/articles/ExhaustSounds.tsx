import type { ReactNode } from 'react';
import type { Model } from '../../../domain/catalogue/model';
import { nameIn, type Named } from '../../../domain/core/language';
import { textIn } from '../../../domain/input/bilingual';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { SoundList } from '../media/SoundList';
import { Section } from '../ui';

export interface ExhaustSoundsProps {
  models: readonly (Named & Partial<Pick<Model, 'soundUrls' | 'soundNote'>>)[];
}

export function ExhaustSounds({ models }: ExhaustSoundsProps): ReactNode {
  const { t, language } = useLocale();
  const clips = models.flatMap(({ soundUrls = [], soundNote, ...model }) =>
    soundUrls.map((url, index) => ({
      url,
      title: dotted(
        nameIn(language, model),
        soundUrls.length > 1 && t('articles.clip', { number: index + 1 }),
      ),
      detail: soundNote ? textIn(language, soundNote) : undefined,
    })),
  );
  if (clips.length === 0) return null;
  return (
    <Section eyebrow={t('articles.listen')} title={t('articles.exhaust')}>
      <SoundList clips={clips} />
    </Section>
  );
}
