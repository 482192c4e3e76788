import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { kilometres, yuan } from '../../../domain/core/figures';
import { SECOND } from '../../../domain/core/time';
import { isHeld, type Listing } from '../../../domain/market/listing';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { listingLines } from '../../utils/listingText';
import { dotted } from '../../utils/text';
import { StatusPill } from '../steps/StatusPill';
import { Column, Inline, Note, Pill, Txt, type Fact } from '../ui';
import { CutPill } from './ListingRow';
import { listingView } from './views';

export function useListingFacts(listing: Listing): Fact[] {
  const { t } = useLocale();
  return [
    { label: t('market.measures.km'), value: kilometres(listing.km) },
    { label: t('market.facts.registered'), value: listing.registeredMonth },
    { label: t('market.facts.transfers'), value: String(listing.transfers) },
    { label: t('market.facts.emission'), value: t(`market.emissions.${listing.emission}`) },
  ];
}

export function ListingSummary({ listing }: { listing: Listing }): ReactNode {
  const { t, language } = useLocale();
  const held = isHeld(listing, useNow(5 * SECOND));
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Txt kind="eyebrow" ink="accent">
          {dotted(listing.year, listingLines(language, listing)[1])}
        </Txt>
        <Txt kind="title" role="heading">
          {listing.title[language]}
        </Txt>
        <Txt kind="total">{yuan(listing.price)}</Txt>
      </Column>
      <Inline wrap>
        <StatusPill view={listingView} doc={listing} />
        {listing.status === 'live' && (
          <Pill tone="accent" icon={ShieldCheck} label={t('market.screened')} />
        )}
        <CutPill listing={listing} />
      </Inline>
      {held && (
        <Note
          tone="caution"
          text={t('market.heldUntil', { when: showTime(listing.heldUntil ?? 0, 'time') })}
        />
      )}
      {listing.status === 'pending_review' && <Note text={t('market.own.reviewHint')} />}
      {listing.rejectReason !== null && (
        <Note tone="bad" text={t('market.own.rejected', { reason: listing.rejectReason })} />
      )}
    </Column>
  );
}
