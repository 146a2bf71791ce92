import AppText from './AppText';
import Row, { Fill } from './Row';

/** A card's title, with pills or a figure at the right. */
const CardHeading = ({ title, children }) => (
  <Row>
    <Fill>
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
    </Fill>
    {children}
  </Row>
);

export default CardHeading;
