import { can } from '../../../../core/rules/access.js';
import { soonestFirst } from '../../../../core/rules/lists.js';
import { guestsIn, isInService, statusProblem } from '../../../../core/rules/stays.js';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import CheckRow from '../../components/common/CheckRow';
import DetailHeading from '../../components/common/DetailHeading';
import ListPage from '../../components/common/ListPage';
import MissingPage from '../../components/common/MissingPage';
import SectionTitle from '../../components/common/SectionTitle';
import CalendarStrip from '../../components/residences/CalendarStrip';
import { MarkAvailableButton, UnitPills, unitSummary } from '../../components/residences/UnitCard';
import StayCard from '../../components/stays/StayCard';
import { HeldNotices } from '../../components/sync/HeldNotice';
import { useRecords } from '../../context/RecordsContext';
import { useQuickSave } from '../../context/useQuickSave';

const UnitScreen = ({ navigation, route: { params } }) => {
  const { id } = params;
  const view = useRecords();
  const quickSave = useQuickSave();
  const unit = view.shown.get('units', id);
  if (!unit) return <MissingPage noun="unit" />;

  const residence = view.shown.get('residences', unit.residence_id);
  const bookable = isInService(unit, residence);
  const guests = guestsIn(view.counted, id);
  const locked = statusProblem(unit.status, 'maintenance');
  const renderStay = (stay) => <StayCard key={stay.id} stay={stay} view={view} />;

  return (
    <ListPage
      header={
        <>
          <DetailHeading
            title={unit.label}
            lines={[residence?.name, unitSummary(unit)]}
            edit={
              can(view.member, 'editProperty') && {
                label: 'Edit unit',
                onPress: () => navigation.push('UnitForm', { id }),
              }
            }
          >
            <UnitPills unit={unit} view={view} />
          </DetailHeading>
          <HeldNotices view={view} id={id} />
          {unit.status === 'cleaning' && <MarkAvailableButton unit={unit} />}
          <CalendarStrip unit={unit} view={view} bookable={bookable} />
          <Card>
            <CheckRow
              label="In maintenance"
              hint={locked ?? 'Takes no check-in, and is left out of occupancy.'}
              checked={unit.status === 'maintenance'}
              disabled={Boolean(locked)}
              onChange={(on) =>
                quickSave([
                  { table: 'units', id, values: { status: on ? 'maintenance' : 'available' } },
                ])
              }
            />
          </Card>
          <SectionTitle title="Current tenant" />
          {guests.length > 0 ? (
            guests.map(renderStay)
          ) : (
            <AppText variant="meta">Nobody is in house.</AppText>
          )}
          <SectionTitle
            title="Upcoming"
            action={
              bookable && {
                title: 'New stay',
                icon: 'plus',
                onPress: () => navigation.push('StayForm', { unitId: id }),
              }
            }
          />
        </>
      }
      rows={soonestFirst(
        view.shown.where('stays', 'unit_id', id).filter((stay) => stay.state === 'booked'),
      )}
      renderRow={renderStay}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'Nothing booked',
        message: bookable ? 'Tap a free night above to book it.' : 'Restore it to take new stays.',
      }}
    />
  );
};

export default UnitScreen;
