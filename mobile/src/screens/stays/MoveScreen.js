import MissingPage from '../../components/common/MissingPage';
import Sheet from '../../components/common/Sheet';
import MoveForm from '../../components/stays/MoveForm';
import { useRecords } from '../../context/RecordsContext';

/** The check-in and check-out sheet. */
const MoveScreen = ({ route: { params } }) => {
  const view = useRecords();
  const stay = view.counted.get('stays', params.id);
  return (
    <Sheet>
      {stay ? <MoveForm kind={params.kind} stay={stay} view={view} /> : <MissingPage noun="stay" />}
    </Sheet>
  );
};

export default MoveScreen;
