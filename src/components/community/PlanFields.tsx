import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { planWindow, type ridePlanSchema } from '../../../domain/community/ridePlan';
import { kilometres } from '../../../domain/core/figures';
import { nameIn } from '../../../domain/core/language';
import { cityName } from '../../../domain/places/cities';
import { useChosenRoute } from '../../hooks/community/useChosenRoute';
import type { FormOf } from '../../hooks/forms/useSubmitForm';
import { usePopularRoutes } from '../../hooks/rides/useRidingRoutes';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { PointField } from '../places/PointField';
import {
  Button,
  Chip,
  CityField,
  Column,
  FieldPair,
  Inline,
  Loaded,
  PickerField,
  Sheet,
  TextField,
  DateField,
} from '../ui';
import { ChoiceRow } from '../ui/sheets/ChoiceSheet';

interface Choice {
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** Every half hour, beginning at dawn. */
const TIMES = range(10, 58).map(
  half => `${String(Math.floor(half / 2) % 24).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
);

function choose({ onChange, onClose }: Choice, value: string): void {
  onClose();
  onChange(value);
}

function TimeSheet(choice: Choice): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={t('groupRides.form.time')} onClose={choice.onClose}>
      <Inline wrap role="radiogroup">
        {TIMES.map(time => (
          <Chip
            key={time}
            role="radio"
            label={time}
            active={time === choice.value}
            onPress={() => choose(choice, time)}
          />
        ))}
      </Inline>
    </Sheet>
  );
}

function RouteSheet(choice: Choice): ReactNode {
  const { t, language } = useLocale();
  const { loadMore, loadingMore, ...routes } = usePopularRoutes();
  const row = (id: string, label: string, detail?: string): ReactNode => (
    <ChoiceRow
      key={id}
      label={label}
      detail={detail}
      chosen={id === choice.value}
      onPress={() => choose(choice, id)}
    />
  );
  return (
    <Sheet tall title={t('groupRides.form.route')} onClose={choice.onClose}>
      <Loaded source={routes} skeleton={[48, 48, 48]}>
        {loaded => (
          <Column role="radiogroup">
            {row('', t('groupRides.form.noRoute'))}
            {loaded.map(route =>
              row(
                route.id,
                nameIn(language, route),
                dotted(cityName(language, route.city), kilometres(route.lengthKm)),
              ),
            )}
          </Column>
        )}
      </Loaded>
      {loadMore && (
        <Button look="plain" label={t('common.showMore')} busy={loadingMore} onPress={loadMore} />
      )}
    </Sheet>
  );
}

export function PlanFields({
  form: { control },
  now,
}: {
  form: FormOf<typeof ridePlanSchema>;
  now: number;
}): ReactNode {
  const { t, language } = useLocale();
  const { route, lines } = useChosenRoute(useWatch({ control, name: 'routeId' }));
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('groupRides.form.title')}
        placeholder={t('groupRides.form.titleExample')}
      />
      <DateField
        control={control}
        name="day"
        label={t('groupRides.form.day')}
        {...planWindow(now)}
      />
      <FieldPair>
        <PickerField
          control={control}
          name="time"
          label={t('groupRides.form.time')}
          hint={t('groupRides.form.timeHint')}
          show={time => time}
          sheet={choice => <TimeSheet {...choice} />}
        />
        <TextField
          figures
          control={control}
          name="maxRiders"
          inputMode="numeric"
          label={t('groupRides.form.maxRiders')}
          hint={t('groupRides.form.maxRidersHint')}
        />
      </FieldPair>
      <CityField control={control} name="city" label={t('common.city')} />
      <PickerField
        control={control}
        name="routeId"
        label={t('groupRides.form.route')}
        hint={t('common.optional')}
        show={() => (route ? nameIn(language, route) : t('common.loading'))}
        sheet={choice => <RouteSheet {...choice} />}
      />
      <PointField control={control} name="meet" label={t('groupRides.form.meet')} lines={lines} />
      <TextField
        control={control}
        name="meetName"
        label={t('groupRides.form.meetName')}
        placeholder={t('groupRides.form.meetNameExample')}
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('groupRides.form.notes')}
        hint={t('common.optional')}
        placeholder={t('groupRides.form.notesExample')}
      />
    </>
  );
}
