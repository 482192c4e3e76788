import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { compareModels, MAX_COMPARED } from '../../../domain/catalogue/specSheet';
import { CompareHeads, CompareLine } from '../../components/catalogue/CompareGrid';
import { ModelSheet } from '../../components/catalogue/ModelSheet';
import {
  Column,
  EmptyState,
  IconButton,
  Loaded,
  Note,
  RowGroup,
  Screen,
  SwitchRow,
} from '../../components/ui';
import { useComparedModels, useCompareList } from '../../hooks/catalogue/useCompare';
import { useLocale } from '../../hooks/useLocale';
import { ExhaustSounds } from '../../components/articles/ExhaustSounds';

export function CompareScreen(): ReactNode {
  const { t } = useLocale();
  const { modelIds, add, remove } = useCompareList();
  const compared = useComparedModels(modelIds);
  const [choosing, setChoosing] = useState(false);
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const addModel = { label: t('catalogue.chooseModel'), onPress: () => setChoosing(true) };

  return (
    <Screen
      title={t('catalogue.compare.title')}
      subtitle={t('catalogue.compare.places', {
        count: compared.data?.length ?? modelIds.length,
        max: MAX_COMPARED,
      })}
      actions={
        <IconButton icon={Plus} label={t('catalogue.compare.add')} onPress={addModel.onPress} />
      }
      toolbar={compared.data && <CompareHeads models={compared.data} onRemove={remove} />}
    >
      <Loaded source={compared} skeleton={[120, 60, 60, 60]}>
        {models =>
          models.length === 0 ? (
            <EmptyState
              icon={GitCompareArrows}
              title={t('catalogue.compare.empty')}
              text={t('catalogue.compare.emptyHint', { max: MAX_COMPARED })}
              action={addModel}
            />
          ) : (
            <Column gap="xs">
              {models.length === 1 ? (
                <Note text={t('catalogue.compare.addAnother')} action={addModel} />
              ) : (
                <RowGroup>
                  <SwitchRow
                    label={t('catalogue.compare.hideSame')}
                    detail={t('catalogue.compare.legend')}
                    on={differencesOnly}
                    onChange={setDifferencesOnly}
                  />
                </RowGroup>
              )}
              {compareModels(models)
                .filter(row => row.differs || !differencesOnly || models.length === 1)
                .map(row => (
                  <CompareLine key={row.key} row={row} />
                ))}
            </Column>
          )
        }
      </Loaded>
      <ExhaustSounds models={compared.data ?? []} />
      {choosing && <ModelSheet onChange={add} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
