import { useMemo } from 'react';
import { can } from '../../../../core/rules/access.js';
import { monthOf } from '../../../../core/rules/days.js';
import { unitsByLabel } from '../../../../core/rules/lists.js';
import { showAmount } from '../../../../core/rules/money.js';
import { overviewOf } from '../../../../core/rules/overview.js';
import DetailHeading from '../../components/common/DetailHeading';
import FigureCard, { FigureGrid } from '../../components/common/FigureCard';
import ListPage from '../../components/common/ListPage';
import MissingPage from '../../components/common/MissingPage';
import Pill from '../../components/common/Pill';
import SectionTitle from '../../components/common/SectionTitle';
import UnitCard from '../../components/residences/UnitCard';
import { useArchived } from '../../components/residences/useArchived';
import { HeldNotices } from '../../components/sync/HeldNotice';
import { useRecords } from '../../context/RecordsContext';
import { joinParts, showPercent } from '../../utils/display';

const ResidenceScreen = ({ navigation, route: { params } }) => {
  const { id } = params;
  const view = useRecords();
  const { rows, toggle } = useArchived(unitsByLabel(view.shown, id));
  const filter = useMemo(() => ({ residenceId: id, ...monthOf(view.today) }), [id, view.today]);
  const overview = useMemo(
    () => overviewOf(view.counted, { ...filter, today: view.today, timezone: view.timezone }),
    [view, filter],
  );
  const residence = view.shown.get('residences', id);
  if (!residence) return <MissingPage noun="residence" />;

  const mayEdit = can(view.member, 'editProperty');
  const opens = (figure) => () => navigation.push('FigureStays', { figure, ...filter });
  const addUnit = () => navigation.push('UnitForm', { residenceId: id });

  return (
    <ListPage
      header={
        <>
          <DetailHeading
            title={residence.name}
            lines={[joinParts(residence.address, residence.city), residence.notes]}
            edit={
              mayEdit && {
                label: 'Edit residence',
                onPress: () => navigation.push('ResidenceForm', { id }),
              }
            }
          >
            <Pill status={view.marks.get(id)} />
            {residence.archived && <Pill status="archived" label="Archived" />}
          </DetailHeading>
          <HeldNotices view={view} id={id} />
          <FigureGrid>
            <FigureCard
              label="Occupancy"
              note="This month"
              icon="bed-outline"
              value={showPercent(overview.occupancy)}
              onPress={opens('nights')}
            />
            <FigureCard
              label="Revenue"
              note={`This month, ${view.currency}`}
              icon="chart-line"
              value={showAmount(overview.revenue)}
              onPress={opens('revenue')}
            />
          </FigureGrid>
          <SectionTitle
            title="Units"
            action={mayEdit && { title: 'Add unit', icon: 'plus', onPress: addUnit }}
          />
        </>
      }
      rows={rows}
      renderRow={(unit) => <UnitCard unit={unit} view={view} />}
      footer={toggle}
      empty={{
        icon: 'door',
        title: 'No units yet',
        message: mayEdit
          ? 'Add a unit. A label and a rate are enough.'
          : 'An owner or administrator can add them.',
      }}
    />
  );
};

export default ResidenceScreen;
