import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from './Button';
import { List } from './Panel';

export const FIRST_PAGE = 10;
const NEXT_PAGE = 50;

interface Props<Item> {
  items: readonly Item[];
  /** Gives each row its key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A list that shows a page at a time, so that what follows it stays in reach. */
export function PagedList<Item>({ items, renderItem }: Props<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(FIRST_PAGE);
  const hiddenCount = items.length - shownCount;
  return (
    <List>
      {items.slice(0, shownCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="quiet"
          label={`Show more (${hiddenCount.toLocaleString('en-US')} left)`}
          onPress={() => setShownCount(shownCount + NEXT_PAGE)}
        />
      )}
    </List>
  );
}
