import { Children } from 'react';
import { View } from 'react-native';
import ListCell from './ListCell';

/** A card of a few rows with dividers between them. */
export default function ListGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}
