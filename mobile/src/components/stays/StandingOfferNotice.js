import { showDay } from '../../../../core/rules/days.js';
import { standingOffer } from '../../../../core/rules/frontDesk.js';
import { showAmount } from '../../../../core/rules/money.js';
import { useQuickSave } from '../../context/useQuickSave';
import { guestName } from '../../utils/display';
import Notice from '../common/Notice';

/** For a guest who left on another day than the stay says. */
const StandingOfferNotice = ({ stay, view }) => {
  const quickSave = useQuickSave();
  const offer = standingOffer(view.counted, stay, view.timezone);
  if (!offer) return null;
  const { dates, total } = offer;
  const early = dates.check_out_date < stay.check_out_date;
  const accept = (values) => () => quickSave([{ table: 'stays', id: stay.id, values }]);
  return (
    <Notice
      title={`${guestName(view.shown, stay)} left ${early ? 'early' : 'late'}`}
      message={`The stay still ends on ${showDay(stay.check_out_date)}. Ending it on ${showDay(dates.check_out_date)} ${early ? 'frees' : 'adds'} the nights between.`}
      actions={[
        { title: 'Move the date only', onPress: accept(dates) },
        total !== stay.total && {
          title: `Move it and charge ${showAmount(total)}`,
          onPress: accept({ ...dates, total }),
        },
      ]}
    />
  );
};

export default StandingOfferNotice;
