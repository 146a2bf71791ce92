import { colors } from '../../utils/theme';
import AppText from './AppText';
import Card from './Card';
import Glyph from './Glyph';
import Row, { Fill } from './Row';

const MenuRow = ({ icon, title, detail, onPress, children }) => (
  <Card onPress={onPress}>
    <Row>
      <Glyph name={icon} />
      <Fill>
        <AppText variant="cardTitle">{title}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </Fill>
      {children}
      <Glyph name="chevron-right" color={colors.muted} />
    </Row>
  </Card>
);

export default MenuRow;
