import { useNavigation } from '@react-navigation/native';
import { showAmount } from '../../../../core/rules/money.js';
import { guestsIn } from '../../../../core/rules/stays.js';
import { useQuickSave } from '../../context/useQuickSave';
import { guestName, joinParts } from '../../utils/display';
import { LABELS } from '../../utils/labels';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CardHeading from '../common/CardHeading';
import Pill from '../common/Pill';

export const unitSummary = (unit) =>
  joinParts(
    `${LABELS.unitType[unit.type]} for ${unit.capacity}`,
    unit.nightly_rate && `${showAmount(unit.nightly_rate)} a night`,
    unit.monthly_rate && `${showAmount(unit.monthly_rate)} a month`,
  );

export const UnitPills = ({ unit, view }) => (
  <>
    <Pill status={view.marks.get(unit.id)} />
    {unit.archived && <Pill status="archived" label="Archived" />}
    <Pill status={unit.status} label={LABELS.unitStatus[unit.status]} />
  </>
);

export const MarkAvailableButton = ({ unit, ...button }) => {
  const quickSave = useQuickSave();
  const handlePress = () =>
    quickSave([{ table: 'units', id: unit.id, values: { status: 'available' } }]);
  return <ActionButton title={`Mark ${unit.label} available`} onPress={handlePress} {...button} />;
};

const UnitCard = ({ unit, view }) => {
  const navigation = useNavigation();
  const guests = unit.status === 'occupied' ? guestsIn(view.counted, unit.id) : [];
  return (
    <Card
      onPress={() => navigation.push('Unit', { id: unit.id })}
      footer={
        unit.status === 'cleaning' && <MarkAvailableButton small variant="outline" unit={unit} />
      }
    >
      <CardHeading title={unit.label}>
        <UnitPills unit={unit} view={view} />
      </CardHeading>
      <AppText variant="meta">{unitSummary(unit)}</AppText>
      {guests.length > 0 && (
        <AppText variant="caption">
          {guests.map((stay) => guestName(view.shown, stay)).join(' and ')}
        </AppText>
      )}
    </Card>
  );
};

export default UnitCard;
