import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** A card of rows, with a divider between each two children. */
export default function ListGroup({children, style}) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: 0},
});
