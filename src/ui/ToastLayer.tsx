import { Toasts } from '@backpackapp-io/react-native-toast';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { radius, typography, useColors } from './theme';

const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Draws the toasts. A sheet has its own native window above the app, so the layer that mounted last draws them. */
export function ToastLayer() {
  const colors = useColors();
  const layerId = useId();
  const isTopmost = useLayerStore(({ layerIds }) => layerIds.at(-1) === layerId);
  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () => useLayerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId]);

  if (!isTopmost) return null;
  return (
    <Toasts
      preventScreenReaderFromHiding
      defaultStyle={{
        pressable: { backgroundColor: colors.createButton, borderRadius: radius.control },
        indicator: { display: 'none' },
        text: { ...typography.body, color: colors.onPrimary },
      }}
    />
  );
}
