import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  icon: IconName;
  detail?: string;
  onPress: () => void;
}

interface Props {
  label: string;
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ label, items, onClose }: Props): ReactNode {
  const choose = ({ onPress }: MenuItem): void => {
    onClose();
    onPress();
  };
  return (
    <Sheet label={label} onClose={onClose}>
      {items.map(
        (item) => item && <ListRow key={item.title} {...item} onPress={() => choose(item)} />,
      )}
    </Sheet>
  );
}
