import { showAmount, toCents } from '../../../../core/rules/money.js';
import { authorOf, joinParts, showMoment } from '../../utils/display';
import { LABELS } from '../../utils/labels';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CardHeading from '../common/CardHeading';
import Fact from '../common/Fact';
import Pill from '../common/Pill';

const KEYS = { check_in: 'Keys handed over', check_out: 'Keys returned' };

const LogEntryCard = ({ entry, view, about, ...card }) => (
  <Card {...card}>
    <CardHeading title={LABELS.entryKind[entry.kind]}>
      <Pill status={view.marks.get(entry.id)} />
    </CardHeading>
    {about ? <AppText variant="meta">{about}</AppText> : null}
    <AppText variant="caption">
      {joinParts(showMoment(entry.at, view.timezone), `by ${authorOf(view.shown, entry)}`)}
    </AppText>
    <Fact label="Meter reading" value={entry.meter_reading} />
    <Fact label={KEYS[entry.kind]} value={entry.keys} />
    {toCents(entry.damage_charge) > 0 && (
      <Fact label="Damage charge" value={showAmount(entry.damage_charge)} />
    )}
    {entry.condition_notes ? <AppText>{entry.condition_notes}</AppText> : null}
  </Card>
);

export default LogEntryCard;
