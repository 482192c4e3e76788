import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../../../domain/core/mark';
import { colors } from '../../constants/theme';
import { Column, Txt } from '../ui';

/** The mark over a greeting. */
export function Wordmark({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="xs">
      <Svg width={52} height={52} viewBox={`0 0 ${MARK.box} ${MARK.box}`}>
        <Path
          d={MARK.path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={MARK.stroke}
          strokeLinecap="round"
        />
      </Svg>
      <Txt kind="title" role="heading">
        {title}
      </Txt>
      <Txt ink="soft">{text}</Txt>
    </Column>
  );
}
