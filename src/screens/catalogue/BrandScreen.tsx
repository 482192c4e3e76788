import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { nameIn } from '../../../domain/core/language';
import { ModelBrowser } from '../../components/catalogue/ModelBrowser';
import { LoadedScreen } from '../../components/ui';
import { useBrand } from '../../hooks/catalogue/useCatalogue';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function BrandScreen({ route }: ScreenProps<'Brand'>): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const source = useBrand(route.params.brandId);
  return (
    <LoadedScreen source={source} skeleton={[124, 124, 124]}>
      {brand => (
        <ModelBrowser
          title={nameIn(language, brand)}
          filters={route.params}
          sorts={['cheapest', 'dearest', 'largestEngine', 'lowestSeat']}
          empty={{
            icon: Motorbike,
            title: t('catalogue.empty'),
            action: { label: t('catalogue.finder.open'), onPress: () => go.navigate('Finder') },
          }}
        />
      )}
    </LoadedScreen>
  );
}
