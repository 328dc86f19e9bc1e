import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  Provider,
  type ReactReduxContextValue,
} from 'react-redux';
import { openDevice } from '../redux/device/openDevice';
import type { DeviceState, DeviceStore } from '../redux/device/store';
import { useServices } from './services';

const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);

export const useDeviceSelector = createSelectorHook(DeviceStoreContext).withTypes<DeviceState>();
export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);

export function DeviceStoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store, setStore] = useState<DeviceStore>();
  useEffect(() => {
    openDevice(services).then(setStore);
  }, [services]);
  return store ? (
    <Provider store={store} context={DeviceStoreContext}>
      {children}
    </Provider>
  ) : null;
}
