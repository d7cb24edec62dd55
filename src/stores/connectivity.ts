import { create } from 'zustand';

export const useConnectivity = create(() => ({ isConnected: true }));

export function useIsOnline(): boolean {
  return useConnectivity((state) => state.isConnected);
}
