import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import type { Whereabouts } from '../../hooks/places/useWhereAmI';
import { useLocale } from '../../hooks/useLocale';
import { Note } from '../ui';

const MENDS = {
  unasked: 'places.allow',
  noSignal: 'common.retry',
  off: 'places.settings',
  denied: 'places.settings',
  approximate: 'places.settings',
} as const;

/** Why the rider's position is not known, with the way to mend that. Nothing, if it is. */
export function LocationNote({ where: { problem, mend } }: { where: Whereabouts }): ReactNode {
  const { t } = useLocale();
  if (!problem) return null;
  return (
    <Note
      icon={LocateFixed}
      tone={problem === 'unasked' ? 'soft' : 'caution'}
      text={t(`places.problems.${problem}`)}
      action={{ label: t(MENDS[problem]), onPress: mend }}
    />
  );
}
