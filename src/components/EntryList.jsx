import EntryRow from './EntryRow';
import ListCell from './ui/ListCell';
import VirtualList from './ui/VirtualList';

export default function EntryList({ entries, ...listProps }) {
  function renderEntry({ item, index }) {
    // The key resets the swipe position when the list recycles the cell.
    return (
      <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
        <EntryRow key={item.id} entry={item} />
      </ListCell>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      {...listProps}
    />
  );
}
