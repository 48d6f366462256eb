import { Fragment, useState, type ReactNode } from 'react';

import { FIRST_PAGE, PagedList } from './PagedList';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props<Item> {
  items: readonly Item[];
  searchLabel: string;
  renderItem: (item: Item) => ReactNode;
}

/** A list among other content. Once it is long it gains a search and shows a page at a time, so all stays in reach. */
export function LongList<Item extends { id: string; name: string }>(props: Props<Item>): ReactNode {
  const { items, searchLabel, renderItem } = props;
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const matches = items.filter(({ name }) => name.toLowerCase().includes(wanted));
  return (
    <>
      {(items.length > FIRST_PAGE || search !== '') && (
        <TextField label={searchLabel} value={search} onChangeText={setSearch} inputMode="search" />
      )}
      {matches.length === 0 ? (
        <Text tone="muted">No name has “{search.trim()}” in it.</Text>
      ) : (
        <PagedList items={matches} renderItem={(item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>} />
      )}
    </>
  );
}
