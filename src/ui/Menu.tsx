import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';

import { IconButton, type Action } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';
import { List } from './Panel';

export interface MenuItem extends Action {
  detail?: string;
}

interface Props {
  /** The name of what the actions apply to. */
  title: string;
  items: readonly MenuItem[];
}

export function MenuButton({ title, items }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);

  // The menu stays up until the action is done, so that it can't be started twice.
  async function choose(item: MenuItem): Promise<void> {
    const result = item.onPress();
    if (result instanceof Promise) await result;
    setOpen(false);
  }

  return (
    <>
      <IconButton label={`Actions for ${title}`} icon={EllipsisVertical} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <List>
            {items.map((item) => (
              <ListRow
                key={item.label}
                title={item.label}
                detail={item.detail}
                icon={item.icon}
                onPress={() => choose(item)}
              />
            ))}
          </List>
        </Dialog>
      )}
    </>
  );
}
