import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import { QuoteGrid } from '../../components/merchants/QuoteGrid';
import { Card, EmptyState, LoadedScreen, Note, Screen, Txt } from '../../components/ui';
import { useLiveModel } from '../../hooks/catalogue/useModel';
import { useEnquiryGroup } from '../../hooks/merchants/useDealings';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function Comparison({ first, enquiries }: { first: Enquiry; enquiries: Enquiry[] }): ReactNode {
  const { t, language } = useLocale();
  const owners = useLiveModel(first.modelId).data?.ownerPrices;
  return (
    <Screen title={t('enquiries.compare')} subtitle={first.title[language]}>
      {owners && (
        <Card gap="xs">
          <Txt kind="eyebrow" ink="accent">
            {t('enquiries.median')}
          </Txt>
          <Txt kind="total">{yuan(owners.onRoadMedian)}</Txt>
          <Txt kind="caption" ink="soft">
            {t('enquiries.medianBasis', { count: owners.count, bare: yuan(owners.bareMedian) })}
          </Txt>
        </Card>
      )}
      {owners === null && <Note text={t('enquiries.noMedian')} />}
      {enquiries.every(({ status }) => status === 'open') && (
        <Note tone="accent" text={t('enquiries.waiting')} />
      )}
      <QuoteGrid enquiries={enquiries} owners={owners} />
      <Txt kind="caption" ink="dim">
        {t('enquiries.compareHint')}
      </Txt>
    </Screen>
  );
}

export function QuotesScreen({ route }: ScreenProps<'Quotes'>): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <LoadedScreen
      title={t('enquiries.compare')}
      source={useEnquiryGroup(route.params.groupId)}
      skeleton={[110, 72, 320]}
    >
      {enquiries =>
        enquiries[0] ? (
          <Comparison first={enquiries[0]} enquiries={enquiries} />
        ) : (
          <Screen title={t('enquiries.compare')}>
            <EmptyState
              icon={ReceiptText}
              title={t('enquiries.noQuotes')}
              action={{ label: t('enquiries.ask'), onPress: () => go.replace('AskPrice') }}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
