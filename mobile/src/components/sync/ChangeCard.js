import AppText from '../common/AppText';
import Card from '../common/Card';
import CardHeading from '../common/CardHeading';
import Pill from '../common/Pill';

/** An outbox item, read-only. */
const ChangeCard = ({ item, status, footer }) => (
  <Card footer={footer}>
    <CardHeading title={item.title}>
      <Pill status={status} />
    </CardHeading>
    {item.details ? <AppText variant="meta">{item.details}</AppText> : null}
    {item.last_error ? <AppText variant="caption">{item.last_error}</AppText> : null}
  </Card>
);

export default ChangeCard;
