import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { modelTitle, type ModelCard } from '../../../domain/catalogue/published';
import { searchCatalogue } from '../../../domain/catalogue/search';
import { yuan } from '../../../domain/core/figures';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useRanking } from '../../hooks/catalogue/useModel';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Thumb } from '../media/Thumb';
import {
  EmptyState,
  Loaded,
  PickerField,
  Row,
  RowGroup,
  SearchBox,
  Sheet,
  ShowMore,
  type FieldProps,
} from '../ui';

export interface ModelSheetProps {
  /** Offers only these brands' models. */
  brandIds?: readonly string[];
  onChange: (modelId: string) => void;
  onClose: () => void;
}

function ModelChoices({ brandIds, onChange, onClose }: ModelSheetProps): ReactNode {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  const popular = useRanking('month').data ?? [];
  const catalogue = useCatalogue();

  const choice = (model: ModelCard): ReactNode => (
    <Row
      key={model.id}
      leading={<Thumb url={model.photoUrl} />}
      label={modelTitle(language, model)}
      detail={dotted(model.year, yuan(model.suggestedPrice))}
      onPress={() => {
        onClose();
        onChange(model.id);
      }}
    />
  );

  return (
    <>
      <SearchBox label={t('catalogue.searchModels')} value={query} onChange={setQuery} />
      <Loaded source={catalogue} skeleton={[64, 64, 64]}>
        {loaded => {
          const suggested = popular.length > 0 && !brandIds ? popular : loaded.models;
          const found = query.trim() === '' ? suggested : searchCatalogue(loaded, query).models;
          const models = brandIds ? found.filter(model => brandIds.includes(model.brandId)) : found;
          if (models.length === 0)
            return (
              <EmptyState
                icon={SearchX}
                title={t('catalogue.noModels')}
                text={t('home.searchHint')}
              />
            );
          return (
            <ShowMore key={query} items={models} step={12}>
              {shown => <RowGroup>{shown.map(choice)}</RowGroup>}
            </ShowMore>
          );
        }}
      </Loaded>
    </>
  );
}

export function ModelSheet(props: ModelSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet tall title={t('catalogue.chooseModel')} onClose={props.onClose}>
      <ModelChoices {...props} />
    </Sheet>
  );
}

export function ModelField<Typed extends FieldValues, Values>({
  brandIds,
  ...field
}: FieldProps<Typed, Values> & Pick<ModelSheetProps, 'brandIds'>): ReactNode {
  const { t, language } = useLocale();
  const catalogue = useCatalogue().data;
  const show = (modelId: string): string => {
    const model = catalogue?.modelById.get(modelId);
    return model ? modelTitle(language, model) : t('common.choose');
  };
  return (
    <PickerField
      {...field}
      show={show}
      sheet={choice => <ModelSheet brandIds={brandIds} {...choice} />}
    />
  );
}
