import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../common/metrics';
import { IconButton } from '../Button/IconButton';
import { Column } from '../Layout/Layout';
import { ListRow, type ListRowProps } from '../Rows/ListRow';
import { Sheet } from '../Sheet/Sheet';

export interface MenuItem extends ListRowProps {
  onPress(): void;
}

interface Props {
  /** Whom or what the menu is about. It heads the sheet, and is part of the button's label. */
  title: string;
  items: (MenuItem | false)[];
}

function MenuButton({ title, onPress }: { title: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="dots-horizontal"
      tone="muted"
      label={t('community.menu', { title })}
      onPress={onPress}
    />
  );
}

function MenuSheet({ title, items, onClose }: Props & { onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column style={styles.rows}>
        {items
          .filter(item => item !== false)
          .map(item => (
            <ListRow
              key={item.title}
              trailing={false}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}

/** A "more" button for a row or card, which opens a sheet of actions. */
export function Menu(menu: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuButton title={menu.title} onPress={() => setOpen(true)} />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

const renderButton = (title: string, onPress: () => void) => () => (
  <MenuButton title={title} onPress={onPress} />
);

/** The same, with its button in the screen's header while it is mounted. */
export function HeaderMenu({ title, items }: Props) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: renderButton(title, () => setOpen(true)) });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title]);
  return open && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
