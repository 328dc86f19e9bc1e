import { useState, type ComponentType, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectLocked } from '../../../../libs/redux/lock/lockSlice';
import { LockedCard } from './LockedCard';

/** Stands in place of a whole screen while the lock is closed. Its children are not mounted then. */
export function LockGate({ children }: PropsWithChildren) {
  const locked = useAppSelector(selectLocked);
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
    children
  );
}

/** For a route: `route(behindLock(PhotoScreen))`. */
export const behindLock =
  <Props extends object>(PrivateScreen: ComponentType<Props>) =>
  (props: Props) => (
    <LockGate>
      <PrivateScreen {...props} />
    </LockGate>
  );

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
