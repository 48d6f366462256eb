import { Fragment, useState, type ReactNode } from 'react';

import { Button } from './Button';
import { List } from './Panel';
import { Text } from './Text';
import { TextField } from './TextField';

const FIRST_PAGE = 12;
const NEXT_PAGE = 50;

interface Props<Item> {
  items: readonly Item[];
  searchLabel: string;
  renderItem: (item: Item) => ReactNode;
}

/** A list among other content. Once it is long it gains a search and shows a page at a time, so all stays in reach. */
export function LongList<Item extends { id: string; name: string }>(props: Props<Item>): ReactNode {
  const { items, searchLabel, renderItem } = props;
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(FIRST_PAGE);
  const wanted = search.trim().toLowerCase();
  const matches = items.filter(({ name }) => name.toLowerCase().includes(wanted));
  const hiddenCount = matches.length - shownCount;
  return (
    <>
      {(items.length > FIRST_PAGE || search !== '') && (
        <TextField label={searchLabel} value={search} onChangeText={setSearch} inputMode="search" />
      )}
      {matches.length === 0 ? (
        <Text tone="muted">No name has “{search.trim()}” in it.</Text>
      ) : (
        <List>
          {matches.slice(0, shownCount).map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
          {hiddenCount > 0 && (
            <Button
              variant="quiet"
              label={`Show more (${hiddenCount.toLocaleString('en-US')} left)`}
              onPress={() => setShownCount(shownCount + NEXT_PAGE)}
            />
          )}
        </List>
      )}
    </>
  );
}
