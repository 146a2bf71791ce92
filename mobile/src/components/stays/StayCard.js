import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { statementIn } from '../../../../core/rules/balances.js';
import { nightsOf, showDates } from '../../../../core/rules/days.js';
import { showAmount, ZERO } from '../../../../core/rules/money.js';
import { dueMove, otherGuestIn } from '../../../../core/rules/stays.js';
import { countOf } from '../../../../core/rules/text.js';
import { homeOf } from '../../context/RecordsContext';
import { bottomLine, guestName, joinParts, placeOf } from '../../utils/display';
import { LABELS } from '../../utils/labels';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CardHeading from '../common/CardHeading';
import Pill from '../common/Pill';
import Row from '../common/Row';

const DUE = { check_in: 'Arrives today', check_out: 'Leaves today' };

// Takes plain values, so that a save draws only the cards that it changed.
const Face = memo(function Face({
  id,
  guest,
  place,
  dates,
  state,
  mark,
  move,
  overdue,
  shared,
  balance,
}) {
  const navigation = useNavigation();
  const action = move && (
    <ActionButton
      small
      variant="outline"
      title={LABELS.move[move]}
      aria-label={`${LABELS.move[move]} ${guest}`}
      onPress={() => navigation.push('Move', { id, kind: move })}
    />
  );
  return (
    <Card onPress={() => navigation.push('Stay', { id })} footer={action}>
      <CardHeading title={guest}>
        <Pill status={mark} />
        {move ? (
          <Pill status={overdue ? 'overdue' : 'today'} label={overdue ? 'Overdue' : DUE[move]} />
        ) : (
          <Pill status={state} label={LABELS.stayState[state]} />
        )}
      </CardHeading>
      <AppText variant="meta">{place}</AppText>
      <Row spread wrap>
        <AppText variant="caption">{dates}</AppText>
        <AppText variant="label">{balance}</AppText>
      </Row>
      {shared && (
        <Row>
          <Pill status="flagged" label="Two guests in this unit" />
        </Row>
      )}
    </Card>
  );
});

const StayCard = ({ stay, view }) => {
  const { shown, counted, marks, today } = view;
  const records = homeOf(view, 'stays', stay.id);
  const { label, amount } = bottomLine(statementIn(records, stay));
  const due = records === counted && dueMove(stay, today);
  return (
    <Face
      id={stay.id}
      guest={guestName(shown, stay)}
      place={placeOf(shown, stay)}
      dates={joinParts(showDates(stay), countOf(nightsOf(stay), 'night'))}
      state={stay.state}
      mark={marks.get(stay.id)}
      move={due?.kind}
      overdue={due?.overdue}
      shared={stay.state === 'checked_in' && Boolean(otherGuestIn(counted, stay))}
      balance={amount === ZERO ? 'Settled' : `${label} ${showAmount(amount)}`}
    />
  );
};

export default StayCard;
