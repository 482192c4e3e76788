import Eye from 'lucide-react-native/icons/eye';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { typicalOnRoad } from '../../../domain/catalogue/cost';
import { licenceFor } from '../../../domain/catalogue/model';
import { modelTitle } from '../../../domain/catalogue/published';
import { groupDigits, yuan } from '../../../domain/core/figures';
import type { ModelOutline } from '../../hooks/catalogue/useModel';
import { useLocale } from '../../hooks/useLocale';
import { headlineFigures } from '../../utils/specText';
import { dotted } from '../../utils/text';
import { Column, FactCards, Inline, Pill, Txt } from '../ui';

export function ModelSummary({
  model,
  views,
}: {
  model: ModelOutline;
  views: number | undefined;
}): ReactNode {
  const { t, language } = useLocale();
  const { style, displacement } = model.specs;
  const onRoad = yuan(typicalOnRoad(model.suggestedPrice, displacement ?? null));
  return (
    <Column gap="md">
      <Column gap="xs">
        <Txt kind="eyebrow" ink="accent">
          {dotted(
            model.year,
            style && t(`catalogue.styles.${style}`),
            t(`catalogue.powertrains.${model.powertrain}`),
          )}
        </Txt>
        <Txt kind="title" role="heading">
          {modelTitle(language, model)}
        </Txt>
        <Txt kind="total">{yuan(model.suggestedPrice)}</Txt>
        <Txt kind="caption" ink="soft">
          {dotted(
            t('catalogue.specs.suggestedPrice'),
            t('catalogue.aboutOnRoad', { price: onRoad }),
          )}
        </Txt>
      </Column>
      <Inline wrap>
        <Pill tone="accent" icon={IdCard} label={t(`catalogue.licences.${licenceFor(model)}`)} />
        {views !== undefined && (
          <Pill
            icon={Eye}
            label={t('catalogue.viewsThisWeek', { count: views, views: groupDigits(views) })}
          />
        )}
      </Inline>
      <FactCards
        facts={headlineFigures(model).map(({ key, text }) => ({
          label: t(`catalogue.specs.${key}`),
          value: text,
        }))}
      />
    </Column>
  );
}
