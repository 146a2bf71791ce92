import Sheet from '../../components/common/Sheet';
import SheetPage from '../../components/common/SheetPage';
import MoveForm from '../../components/stays/MoveForm';
import { useRecords } from '../../context/RecordsContext';

/** The check-in and check-out sheet. */
const MoveScreen = ({ route: { params } }) => {
  const view = useRecords();
  const stay = view.counted.get('stays', params.id);
  return (
    <Sheet>
      {stay ? (
        <MoveForm kind={params.kind} stay={stay} view={view} />
      ) : (
        <SheetPage
          title="This stay is not here"
          subtitle="It is no longer in your residences, or needs fixing first."
        />
      )}
    </Sheet>
  );
};

export default MoveScreen;
