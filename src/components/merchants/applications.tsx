import type { ReactNode } from 'react';
import type { Application } from '../../../domain/merchants/application';
import { pageFields } from '../../../domain/merchants/merchant';
import { useBrandNames } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { APPLICATIONS_TO_REVIEW } from '../../services/merchants/business';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { RiderName } from '../accounts/RiderName';
import { PhotoGrid } from '../media/Gallery';
import { Decision } from '../queue/Decision';
import { queueKind } from '../queue/queueKind';
import { Timeline } from '../steps/Timeline';
import { Card, Column, Txt } from '../ui';
import { AddressRows, Whereto } from './Reach';
import { applicationView } from './views';

/** The papers, and everything that riders will see. */
export function ApplicationSummary({ application }: { application: Application }): ReactNode {
  const { t } = useLocale();
  const { kind, name, credentialUrls } = application;
  const page = pageFields(kind, application.page);
  const offered = dotted(useBrandNames(page.brandIds), page.offersTowing && t('merchants.towing'));
  return (
    <>
      <Column>
        <Txt kind="eyebrow" ink="accent">
          {dotted(t(`merchants.kinds.${kind}`), showAge(application.enteredAt))}
        </Txt>
        <Txt kind="name">{name}</Txt>
        <RiderName uid={application.id} kind="caption" ink="soft" />
      </Column>
      <PhotoGrid urls={[...credentialUrls, ...page.photoUrls]} />
      {!!offered && <Txt kind="label">{offered}</Txt>}
      {!!page.about && <Txt ink="soft">{page.about}</Txt>}
      <AddressRows page={page} />
      <Whereto place={page} name={name} />
    </>
  );
}

function ApplicationToReview({ item }: { item: Application }): ReactNode {
  return (
    <Card role="article">
      <ApplicationSummary application={item} />
      {item.version > 1 && <Timeline view={applicationView} doc={item} />}
      <Decision view={applicationView} doc={item} />
    </Card>
  );
}

export const merchantQueue = queueKind({
  name: 'merchants',
  label: 'business.review.tab',
  waiting: APPLICATIONS_TO_REVIEW,
  Card: ApplicationToReview,
});
