import { startWeave } from '@/shared/store/weaveActions';
import { useStack } from '../navigation';
import { useAppDispatch } from '../storeHooks';

export function useOpenLoom(bandId: string): () => void {
  const dispatch = useAppDispatch();
  const stack = useStack();
  return () => {
    dispatch(startWeave(bandId));
    stack.navigate('Loom', { bandId });
  };
}
