import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Column, Inline } from './Stack';
import { Txt } from './Txt';

export interface SectionProps {
  title: string;
  eyebrow?: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function Section({ title, eyebrow, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="row">
      <Inline>
        <Column fill>
          {!!eyebrow && (
            <Txt kind="eyebrow" ink="accent">
              {eyebrow}
            </Txt>
          )}
          <Txt kind="heading" role="heading">
            {title}
          </Txt>
        </Column>
        {action && <Button look="plain" {...action} />}
      </Inline>
      {children}
    </Column>
  );
}
