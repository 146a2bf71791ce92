import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { searchStays, staysInState } from '../../../../core/rules/lists.js';
import ChipRow from '../../components/common/ChipRow';
import ListPage from '../../components/common/ListPage';
import SearchBox from '../../components/common/SearchBox';
import StayCard from '../../components/stays/StayCard';
import FirstSync from '../../components/sync/FirstSync';
import { useRecords } from '../../context/RecordsContext';

const SEGMENTS = [
  { value: 'booked', label: 'Upcoming', empty: 'Book a stay, and it waits here until check-in.' },
  { value: 'checked_in', label: 'In house', empty: 'Guests appear here once they are checked in.' },
  { value: 'checked_out', label: 'Past', empty: 'Stays move here at check-out.' },
  { value: 'cancelled', label: 'Cancelled', empty: 'Cancelled stays are kept here, with any fee.' },
];

const StaysScreen = ({ navigation }) => {
  const view = useRecords();
  const { shown } = view;
  const [state, setState] = useState('booked');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const inState = useMemo(() => staysInState(shown, state), [shown, state]);
  const stays = useMemo(() => searchStays(shown, inState, query), [shown, inState, query]);
  // A tap on the tab always leads to today's arrivals, so a check-in is never more than three taps away.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        setState('booked');
        setTyped('');
      }),
    [navigation],
  );
  if (!view.loaded) return <FirstSync />;

  const segment = SEGMENTS.find((each) => each.value === state);
  const empty = query.trim()
    ? {
        title: `No match in ${segment.label}`,
        message: 'Try another segment, or part of a name or unit.',
      }
    : {
        title: 'No stays here',
        message: segment.empty,
        action: state === 'booked' && {
          title: 'Book a stay',
          onPress: () => navigation.navigate('StayForm'),
        },
      };

  return (
    <ListPage
      top={
        <>
          <SearchBox label="Search by tenant or unit" value={typed} onChange={setTyped} />
          <ChipRow label="Segment" options={SEGMENTS} value={state} onChange={setState} />
        </>
      }
      filter={`${state} ${query}`}
      rows={stays}
      renderRow={(stay) => <StayCard stay={stay} view={view} />}
      empty={{ icon: 'bed-outline', ...empty }}
    />
  );
};

export default StaysScreen;
