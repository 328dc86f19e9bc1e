import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { showInTab } from '../../libs/core/showInTab';

/** For what opens a screen from outside the app, such as a notification. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();

export function openInTab(...destination: Parameters<typeof showInTab>) {
  navigationRef.dispatch(showInTab(...destination));
}
