import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { MINUTE, SECOND } from '../../../domain/core/time';
import { colors } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { minutesAndSeconds } from '../../utils/minutesAndSeconds';
import { Inline, Txt } from '../ui';

export function Countdown({ deadline }: { deadline: number }): ReactNode {
  const { t } = useLocale();
  const left = deadline - useNow(SECOND / 2);
  const ink = left <= 5 * MINUTE ? 'bad' : 'text';
  const time = minutesAndSeconds(Math.ceil(left / SECOND));
  return (
    <Inline accessible gap="xs" role="timer" aria-label={t('licence.exam.timeLeft', { time })}>
      <Timer size={18} color={colors[ink]} />
      <Txt kind="price" ink={ink}>
        {time}
      </Txt>
    </Inline>
  );
}
