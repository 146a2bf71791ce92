import { nightsOf, showDates, showDay } from '../../../../core/rules/days.js';
import { showAmount } from '../../../../core/rules/money.js';
import { countOf } from '../../../../core/rules/text.js';
import { guestName } from '../../utils/display';
import CheckRow from '../common/CheckRow';
import Notice from '../common/Notice';

/** Offers new dates, then a new total, to a guest who comes early or leaves on another day. */
const DatesOffer = ({ form, kind, stay, offer: { dates, total, inTheWay }, taken, view }) => {
  const arriving = kind === 'check_in';
  const shorter = nightsOf(dates) < nightsOf(stay);
  const title = arriving
    ? 'Arriving a day early'
    : `Leaving ${shorter ? 'before' : 'after'} ${showDay(stay.check_out_date)}`;
  if (inTheWay) {
    const message = `The dates cannot move: ${guestName(view.shown, inTheWay)} has this unit ${showDates(inTheWay)}.`;
    return <Notice tone="waiting" title={title} message={message} />;
  }
  return (
    <Notice title={title}>
      <CheckRow
        label={
          arriving
            ? `Add the night of ${showDay(dates.check_in_date)}`
            : `Move check-out to ${showDay(dates.check_out_date)}`
        }
        hint={`${countOf(nightsOf(dates), 'night')} in place of ${nightsOf(stay)}`}
        checked={taken.dates}
        onChange={(checked) => form.set('takeDates', checked)}
      />
      {total !== stay.total && (
        <CheckRow
          label={`Change the total to ${showAmount(total)}`}
          hint={`At the agreed price; now ${showAmount(stay.total)}`}
          checked={taken.total}
          onChange={(checked) => {
            form.set('takeTotal', checked);
            if (checked) form.set('takeDates', true);
          }}
        />
      )}
    </Notice>
  );
};

export default DatesOffer;
