import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  Provider,
  type ReactReduxContextValue,
} from 'react-redux';
import { deviceStoreOn, type DeviceState, type DeviceStore } from '../redux/device/store';
import { useServices } from './services';

const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);

export const useDeviceSelector = createSelectorHook(DeviceStoreContext).withTypes<DeviceState>();
export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);

export function DeviceStoreProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const [store, setStore] = useState<DeviceStore>();
  useEffect(() => {
    deviceStoreOn(storage).then(setStore);
  }, [storage]);
  return store ? (
    <Provider store={store} context={DeviceStoreContext}>
      {children}
    </Provider>
  ) : null;
}
