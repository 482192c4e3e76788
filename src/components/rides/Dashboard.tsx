import { useKeepAwake } from 'expo-keep-awake';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { SECOND } from '../../../domain/core/time';
import { elapsedMs, isRunning, liveView, signalOf } from '../../../domain/rides/recording';
import { useWhereAmI } from '../../hooks/places/useWhereAmI';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { Recording } from '../../services/rides/logbook';
import { recorder } from '../../stores/rides/recorder';
import { showDuration, showOdometer } from '../../utils/rideText';
import { PlaceMap } from '../places/PlaceMap';
import { Column, Inline, Note, Txt } from '../ui';

function Dial({ label, value, size }: { label: string; value: string; size: number }): ReactNode {
  const fontSize = Math.round((size * Math.min(430, useWindowDimensions().width)) / 400);
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`}>
      <Txt
        kind="total"
        centered
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {value}
      </Txt>
      <Txt kind="tag" ink="soft" centered>
        {label}
      </Txt>
    </Column>
  );
}

function Dials({ km = 0, ms = 0, kmh = 0 }: { km?: number; ms?: number; kmh?: number }): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="sm">
      <Dial label={t('rides.recorder.distance')} value={showOdometer(km)} size={84} />
      <Inline style={styles.pair}>
        <Dial label={t('rides.recorder.time')} value={showDuration(ms / SECOND)} size={42} />
        <Dial label={t('rides.recorder.speed')} value={kmh.toFixed(0)} size={42} />
      </Inline>
    </Column>
  );
}

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function IdleDashboard(): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Dials />
      <PlaceMap label={t('rides.report.map')} me={useWhereAmI({ follow: true }).position} />
      <Txt kind="caption" ink="soft" centered>
        {t('rides.recorder.hint')}
      </Txt>
    </>
  );
}

export function LiveDashboard({ ride: { spans } }: { ride: Recording }): ReactNode {
  const { t } = useLocale();
  const now = useNow(SECOND);
  const { live, heardAt, storageFailed } = useStore(recorder.store);
  const { lines, recent } = useMemo(() => liveView(live), [live]);
  const running = isRunning(spans);
  const signal = running ? signalOf(spans, heardAt, now) : null;
  return (
    <>
      {running && <StayAwake />}
      <Dials
        km={live.distanceKm}
        ms={elapsedMs(spans, now)}
        kmh={signal === 'good' ? live.latest?.kmh : 0}
      />
      {signal === 'lost' && (
        <Note tone="bad" icon={SatelliteDish} text={t('rides.recorder.noSignal')} />
      )}
      {storageFailed && <Note tone="bad" text={t('rides.recorder.storageFailed')} />}
      <PlaceMap
        label={t('rides.report.map')}
        lines={lines}
        fit={running ? recent : undefined}
        me={live.latest}
      />
    </>
  );
}

const styles = StyleSheet.create({ pair: { justifyContent: 'space-evenly' } });
