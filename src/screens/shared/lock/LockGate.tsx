import { useState, type ComponentType, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, PrivateScreenContext, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectLocked, selectLockSetting } from '../../../../libs/redux/lock/lockSlice';
import { LockedCard } from './LockedCard';

/** Stands in place of a whole screen while the lock is closed. Its children are not mounted then. */
export function LockGate({ children }: PropsWithChildren) {
  const locked = useAppSelector(selectLocked);
  const lockIsOn = useAppSelector(selectLockSetting) !== 'off';
  // Only arriving asks unprompted. On Android the prompt itself leaves and resumes the app, which would loop.
  const [hasOpened, setHasOpened] = useState(!locked);
  if (!locked && !hasOpened) {
    setHasOpened(true);
  }
  return locked ? (
    <Screen>
      <Column fill style={styles.middle}>
        <LockedCard askAtOnce={!hasOpened} />
      </Column>
    </Screen>
  ) : (
    <PrivateScreenContext value={lockIsOn}>{children}</PrivateScreenContext>
  );
}

/** For a route: `route(() => behindLock(PhotoScreen))`. */
export const behindLock =
  <Props extends object>(PrivateScreen: ComponentType<Props>) =>
  (props: Props) => (
    <LockGate>
      <PrivateScreen {...props} />
    </LockGate>
  );

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
