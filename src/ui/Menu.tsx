import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { ListItem } from './ListItem';
import type { Action } from './Touchable';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  onPress: Action;
}

interface Props {
  title: string;
  /** Those that don't apply may be given as false. */
  items: (MenuItem | false)[];
  onClose: () => void;
  /** Controls that stand above the list. */
  children?: ReactNode;
}

/** A list of actions, which closes before the chosen one runs. */
export function Menu({ title, items, onClose, children }: Props): ReactElement {
  return (
    <Dialog title={title} onClose={onClose} closeLabel="Close">
      {children}
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ label, detail, icon, onPress }) => (
            <ListItem
              key={`${label} ${detail}`}
              title={label}
              detail={detail}
              icon={icon}
              onPress={() => {
                onClose();
                return onPress();
              }}
            />
          ))}
      </View>
    </Dialog>
  );
}
