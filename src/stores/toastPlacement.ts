import { create } from 'zustand';

interface ToastPlacementState {
  /** The footers of the focused screen: one for each pane. `height` excludes the safe area. */
  footers: { height: number }[];
  /** The number of open sheets, dialogs and other modal layers. */
  layerCount: number;
}

/** The controls that a toast must not cover. */
export const useToastPlacement = create<ToastPlacementState>(() => ({
  footers: [],
  layerCount: 0,
}));

/** Returns the function that unregisters the footer. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastPlacement.setState(({ footers }) => ({ footers: [...footers, footer] }));
  return () =>
    useToastPlacement.setState(({ footers }) => ({
      footers: footers.filter((candidate) => candidate !== footer),
    }));
}

/** Returns the function that unregisters the layer. */
export function registerLayer(): () => void {
  useToastPlacement.setState(({ layerCount }) => ({ layerCount: layerCount + 1 }));
  return () => useToastPlacement.setState(({ layerCount }) => ({ layerCount: layerCount - 1 }));
}
