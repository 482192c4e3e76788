import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useState, type ReactNode } from 'react';
import { ELECTRIC_POWERTRAINS, licenceFor, type Powertrain } from '../../../domain/catalogue/model';
import { ModelBrowser } from '../../components/catalogue/ModelBrowser';
import { Tabs } from '../../components/ui';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function ElectricScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [powertrain, setPowertrain] = useState<Powertrain>('electric_motorcycle');
  const filters = useMemo(() => ({ powertrains: [powertrain] }), [powertrain]);
  return (
    <ModelBrowser
      title={t('catalogue.electric')}
      filters={filters}
      sorts={['longestRange', 'fastest', 'cheapest', 'dearest']}
      noteOf={model => t(`catalogue.licences.${licenceFor(model)}`)}
      toolbar={() => (
        <Tabs
          tabs={ELECTRIC_POWERTRAINS.map(value => ({
            value,
            label: t(`catalogue.electricKinds.${value}`),
          }))}
          value={powertrain}
          onChange={setPowertrain}
        />
      )}
      empty={{
        icon: Zap,
        title: t('catalogue.empty'),
        action: { label: t('catalogue.finder.open'), onPress: () => go.navigate('Finder') },
      }}
    />
  );
}
