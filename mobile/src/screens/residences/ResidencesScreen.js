import { useMemo } from 'react';
import { can } from '../../../../core/rules/access.js';
import { monthOf } from '../../../../core/rules/days.js';
import { residencesByName } from '../../../../core/rules/lists.js';
import { occupancyByResidence } from '../../../../core/rules/overview.js';
import { countOf } from '../../../../core/rules/text.js';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import CardHeading from '../../components/common/CardHeading';
import Fact from '../../components/common/Fact';
import ListPage from '../../components/common/ListPage';
import Pill from '../../components/common/Pill';
import { noResidences } from '../../components/residences/noResidences';
import { useArchived } from '../../components/residences/useArchived';
import FirstSync from '../../components/sync/FirstSync';
import { useRecords } from '../../context/RecordsContext';
import { joinParts, showPercent } from '../../utils/display';

const ALL_ARCHIVED = {
  icon: 'archive-outline',
  title: 'All residences are archived',
  message: 'Show them to restore one.',
};

const ResidencesScreen = ({ navigation }) => {
  const view = useRecords();
  const { rows, toggle } = useArchived(residencesByName(view.shown));
  const occupancies = useMemo(
    () => occupancyByResidence(view.counted, monthOf(view.today)),
    [view],
  );
  if (!view.loaded) return <FirstSync />;

  const renderResidence = ({ id, name, city, archived }) => {
    const units = view.shown.where('units', 'residence_id', id).filter((unit) => !unit.archived);
    return (
      <Card onPress={() => navigation.navigate('Residence', { id })}>
        <CardHeading title={name}>
          <Pill status={view.marks.get(id)} />
          {archived && <Pill status="archived" label="Archived" />}
        </CardHeading>
        <AppText variant="meta">{joinParts(city, countOf(units.length, 'unit'))}</AppText>
        <Fact label="Occupancy this month" value={showPercent(occupancies.get(id) ?? null)} />
      </Card>
    );
  };

  return (
    <ListPage
      rows={rows}
      renderRow={renderResidence}
      footer={toggle}
      empty={toggle ? ALL_ARCHIVED : noResidences(can(view.member, 'editProperty'), navigation)}
    />
  );
};

export default ResidencesScreen;
