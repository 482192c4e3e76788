import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { planWindow } from '../../../domain/community/ridePlan';
import { MINUTE, startOfDay } from '../../../domain/core/time';
import { ComingRides } from '../../components/community/ComingRides';
import { Button, Chip, CityChip, IconButton, Rail, Screen } from '../../components/ui';
import { CalendarSheet } from '../../components/ui/sheets/CalendarSheet';
import { useCity } from '../../hooks/accounts/usePreferences';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { RideFilter } from '../../services/community/groupRides';
import { showTime } from '../../utils/dates';

export function GroupRidesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const days = planWindow(useNow(MINUTE));
  const [filter, setFilter] = useState<RideFilter>({ city: useCity() });
  const [choosingDay, setChoosingDay] = useState(false);
  const { city, day } = filter;
  return (
    <Screen
      fixed
      title={t('groupRides.title')}
      actions={
        <IconButton
          icon={CalendarDays}
          label={t('groupRides.mine')}
          onPress={() => go.navigate('JoinedRides')}
        />
      }
      toolbar={
        <Rail>
          <CityChip
            value={city}
            onChange={chosen => setFilter({ day, city: chosen })}
            onClear={() => setFilter({ day, city: undefined })}
          />
          <Chip
            opens
            active={!!day}
            label={day ? showTime(startOfDay(day), 'day') : t('groupRides.anyDay')}
            onPress={() => setChoosingDay(true)}
          />
          {!!day && (
            <IconButton
              bare
              icon={X}
              label={t('groupRides.anyDay')}
              onPress={() => setFilter({ city })}
            />
          )}
        </Rail>
      }
      footer={
        <Button
          icon={CalendarPlus}
          label={t('groupRides.organise')}
          onPress={() => go.navigate('PlanRide')}
        />
      }
    >
      <ComingRides filter={filter} onClear={city || day ? () => setFilter({}) : undefined} />
      {choosingDay && (
        <CalendarSheet
          {...days}
          title={t('groupRides.form.day')}
          value={day ?? ''}
          onChange={chosen => setFilter({ city, day: chosen })}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </Screen>
  );
}
