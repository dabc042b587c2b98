import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayerStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Of the components that call this, true in the one that was mounted last. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayerStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useLayerStore.setState(({ ids }) => ({
        ids: ids.filter(other => other !== id),
      }));
  }, [id]);
  return useLayerStore(({ ids }) => ids[ids.length - 1] === id);
}
