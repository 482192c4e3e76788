import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCompareList } from '../../hooks/catalogue/useCompare';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button, Inline } from '../ui';
import { Shortcut } from '../ui/Shortcut';

export function ModelActions({ modelId }: { modelId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { modelIds, add } = useCompareList();
  return (
    <Inline gap="row">
      {modelIds.includes(modelId) ? (
        <Shortcut
          active
          icon={Check}
          label={t('catalogue.compare.open', { count: modelIds.length })}
          onPress={() => go.navigate('Compare')}
        />
      ) : (
        <Shortcut icon={Plus} label={t('catalogue.compare.title')} onPress={() => add(modelId)} />
      )}
      <Shortcut
        icon={Calculator}
        label={t('catalogue.calculator.title')}
        onPress={() => go.navigate('Calculator', { modelId })}
      />
      <Button
        grow
        label={t('enquiries.ask')}
        onPress={() => go.navigate('AskPrice', { modelId })}
      />
    </Inline>
  );
}
