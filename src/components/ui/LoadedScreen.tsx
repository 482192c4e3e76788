import type { ReactNode } from 'react';
import { Screen } from './Screen';
import { Loaded, type LoadedProps } from './States';

/** For a screen that cannot be drawn without its data. `children` gives the whole `Screen`. */
export function LoadedScreen<Data>({
  title,
  source,
  skeleton = [240, 72, 160],
  children,
}: LoadedProps<Data> & { title?: string }): ReactNode {
  if (source.data !== undefined) return children(source.data);
  return (
    <Screen title={title}>
      <Loaded source={source} skeleton={skeleton}>
        {children}
      </Loaded>
    </Screen>
  );
}
