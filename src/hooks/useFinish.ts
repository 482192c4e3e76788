import { showToast } from '../stores/overlays';
import { useGo } from './useGo';

/** How a form's screen ends: it says that it worked, and goes back. */
export function useFinish(message: string): () => void {
  const go = useGo();
  return () => {
    showToast(message);
    go.goBack();
  };
}
