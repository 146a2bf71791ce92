import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showDates } from '../../../../core/rules/days.js';
import { unitChoices } from '../../../../core/rules/lists.js';
import { showAmount } from '../../../../core/rules/money.js';
import { hasWords, unitText, wordsOf } from '../../../../core/rules/search.js';
import { findOverlap } from '../../../../core/rules/stays.js';
import { fold } from '../../../../core/rules/text.js';
import { guestName, joinParts, placeOf } from '../../utils/display';
import { LABELS } from '../../utils/labels';
import DropdownField from '../common/DropdownField';
import Notice from '../common/Notice';
import StandingOfferNotice from './StandingOfferNotice';

const tagOf = ({ unit, takenBy }) => {
  if (takenBy) return { status: 'taken', label: 'Taken' };
  if (unit.status === 'maintenance')
    return { status: unit.status, label: LABELS.unitStatus.maintenance };
  return { status: 'available', label: 'Free' };
};

const toOption = (choice) => {
  const { unit, residence, takenBy } = choice;
  const rate = unit.nightly_rate && `${showAmount(unit.nightly_rate)} a night`;
  return {
    value: unit.id,
    label: joinParts(unit.label, residence.name),
    detail: takenBy
      ? showDates(takenBy)
      : joinParts(LABELS.unitType[unit.type], `for ${unit.capacity}`, rate),
    tag: tagOf(choice),
  };
};

/** The unit picker of the stay being typed, and the stay in its way if there is one. */
const UnitField = ({ stay, view, fixed }) => {
  const navigation = useNavigation();
  const inTheWay = stay.state !== 'cancelled' && findOverlap(view.counted, stay);

  const findUnits = useCallback(
    (query) => {
      const words = wordsOf(query);
      return unitChoices(view, stay)
        .filter(
          ({ unit, residence }) =>
            words.length === 0 || hasWords(words, unitText(unit), fold(residence.name)),
        )
        .map(toOption);
    },
    [view, stay],
  );

  return (
    <>
      <DropdownField
        name="unit_id"
        label="Unit"
        hint={fixed && 'To change unit after check-in, check out and book a new stay.'}
        searchLabel="Search units"
        options={findUnits}
        text={placeOf(view.shown, stay) || undefined}
        disabled={fixed}
      />
      {view.shown.all('units').length === 0 && (
        <Notice
          tone="waiting"
          title="There is no unit to book yet"
          message="Units are added under Residences."
        />
      )}
      {inTheWay && (
        <>
          <Notice
            tone="alert"
            title="These dates overlap another stay"
            message={`${guestName(view.shown, inTheWay)} has this unit ${showDates(inTheWay)}.`}
            actions={[
              {
                title: 'Open that stay',
                onPress: () => navigation.push('Stay', { id: inTheWay.id }),
              },
            ]}
          />
          <StandingOfferNotice stay={inTheWay} view={view} />
        </>
      )}
    </>
  );
};

export default UnitField;
