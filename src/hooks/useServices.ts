import { createContext } from 'react';

import type { DeviceServices } from '@/lib/device/services';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
