import type { ReactNode } from 'react';
import type { Profile } from '../../../domain/accounts/profile';
import { cityName } from '../../../domain/places/cities';
import { useLocale } from '../../hooks/useLocale';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Column, Inline, Txt } from '../ui';
import { Avatar } from './Avatar';

export interface BylineProps {
  author: Profile | null;
  at: number;
  children?: ReactNode;
}

export function Byline({ author, at, children }: BylineProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Inline>
      <Avatar rider={author} />
      <Column fill>
        <Txt kind="label" numberOfLines={1}>
          {author?.displayName ?? t('accounts.formerRider')}
        </Txt>
        <Txt kind="caption" ink="soft">
          {dotted(author && cityName(language, author.city), showAge(at))}
        </Txt>
      </Column>
      {children}
    </Inline>
  );
}
