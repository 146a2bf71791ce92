import { Children } from 'react';
import Row, { Fill } from './Row';

/** Fields or buttons in equal columns. */
const SideBySide = ({ children }) => (
  <Row top>
    {Children.toArray(children).map((child) => (
      <Fill key={child.key}>{child}</Fill>
    ))}
  </Row>
);

export default SideBySide;
