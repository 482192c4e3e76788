import { difference } from 'es-toolkit/array/difference';
import { xor } from 'es-toolkit/array/xor';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { type enquiryFormSchema, MAX_DEALERS } from '../../../domain/merchants/enquiry';
import type { Merchant } from '../../../domain/merchants/merchant';
import { cityName } from '../../../domain/places/cities';
import { haversineKm, showDistance, type Point } from '../../../domain/places/geo';
import { colors } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import type { FormOf } from '../../hooks/forms/useSubmitForm';
import { useDirectory, useMerchant, useVicinity } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { showToast } from '../../stores/overlays';
import { dotted } from '../../utils/text';
import { Button, FieldFrame, Inline, Loaded, Note, Row, RowGroup, Tap } from '../ui';
import { VicinityChips } from './Chips';

export interface DealersFieldProps {
  control: FormOf<typeof enquiryFormSchema>['control'];
  brandId: string | undefined;
}

interface ChoiceProps {
  chosen: readonly string[];
  me: Point | null;
  brandId: string | undefined;
  onToggle: (id: string) => void;
}

function DealerChoice({
  id,
  dealer,
  chosen,
  me,
  brandId,
  onToggle,
}: ChoiceProps & { id: string; dealer: Merchant | undefined }): ReactNode {
  const { t, language } = useLocale();
  const checked = chosen.includes(id);
  const Box = checked ? SquareCheck : Square;
  return (
    <Tap role="checkbox" aria-checked={checked} onPress={() => onToggle(id)}>
      <Row
        leading={<Box size={22} color={checked ? colors.accent : colors.soft} />}
        label={dealer?.name ?? t('merchants.kinds.dealer')}
        detail={
          dealer &&
          (brandId && !dealer.brandIds.includes(brandId)
            ? t('enquiries.otherBrands')
            : dotted(
                me && showDistance(haversineKm(me, dealer)),
                cityName(language, dealer.city),
                dealer.address,
              ))
        }
      />
    </Tap>
  );
}

/** A chosen dealer that the list does not hold, so that nobody is asked unseen. */
function ChosenElsewhere(props: ChoiceProps & { id: string }): ReactNode {
  return <DealerChoice {...props} dealer={useMerchant(props.id).data} />;
}

/** Up to three of the dealers that carry a brand, nearest first. */
export function DealersField({ control, brandId }: DealersFieldProps): ReactNode {
  const { t } = useLocale();
  const uid = useOwner();
  const { field, fieldState } = useController({ control, name: 'merchantIds' });
  const vicinity = useVicinity();
  const found = useDirectory(vicinity, { kind: 'dealer', brandId });
  const dealers = found.data?.filter(dealer => dealer.ownerUserId !== uid) ?? [];
  const elsewhere = difference(
    field.value,
    dealers.map(({ id }) => id),
  );
  const choice: ChoiceProps = {
    chosen: field.value,
    me: vicinity.where.position,
    brandId,
    onToggle(id) {
      const next = xor(field.value, [id]);
      if (next.length > MAX_DEALERS)
        showToast(t('errors.dealersNeeded', { max: MAX_DEALERS }), 'bad');
      else field.onChange(next);
    },
  };
  return (
    <FieldFrame
      label={t('enquiries.dealers', { chosen: field.value.length, max: MAX_DEALERS })}
      error={fieldState.error?.message}
    >
      <Inline wrap>
        <VicinityChips vicinity={vicinity} />
      </Inline>
      {dealers.length + elsewhere.length > 0 && (
        <RowGroup>
          {elsewhere.map(id => (
            <ChosenElsewhere key={id} id={id} {...choice} />
          ))}
          {dealers.map(dealer => (
            <DealerChoice key={dealer.id} id={dealer.id} dealer={dealer} {...choice} />
          ))}
        </RowGroup>
      )}
      <Loaded source={found} skeleton={[56, 56, 56]}>
        {() => dealers.length === 0 && <Note icon={Store} text={t('enquiries.noDealers')} />}
      </Loaded>
      {found.loadMore && (
        <Button
          look="plain"
          label={t('common.showMore')}
          busy={found.loadingMore}
          onPress={found.loadMore}
        />
      )}
    </FieldFrame>
  );
}
