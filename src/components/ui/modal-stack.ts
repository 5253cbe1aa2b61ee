import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useModalStack = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/**
 * Records the calling sheet, menu or dialog as open while it is mounted. Returns true while a
 * later one covers it.
 */
export function useModalRegistration(): boolean {
  const modalId = useId();

  useLayoutEffect(() => {
    useModalStack.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      useModalStack.setState(({ modalIds }) => ({
        modalIds: modalIds.filter(id => id !== modalId)
      }));
  }, [modalId]);

  return useModalStack(({ modalIds }) => modalIds.slice(0, -1).includes(modalId));
}

/** Returns true while any sheet, menu or dialog is open. */
export function useIsModalOpen(): boolean {
  return useModalStack(({ modalIds }) => modalIds.length > 0);
}
