import type { ReactNode } from 'react';
import { ThreadPage } from '../../components/chat/ThreadPage';
import type { ScreenProps } from '../../types/routes';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  return <ThreadPage threadId={route.params.threadId} />;
}
