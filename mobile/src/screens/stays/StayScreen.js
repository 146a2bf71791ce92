import { statementIn } from '../../../../core/rules/balances.js';
import { nightsOf, showDates, showDay } from '../../../../core/rules/days.js';
import { dueMove, otherGuestIn } from '../../../../core/rules/stays.js';
import { countOf } from '../../../../core/rules/text.js';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import DetailHeading from '../../components/common/DetailHeading';
import Fact from '../../components/common/Fact';
import MissingPage from '../../components/common/MissingPage';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import Pill from '../../components/common/Pill';
import SectionTitle from '../../components/common/SectionTitle';
import SideBySide from '../../components/common/SideBySide';
import StandingOfferNotice from '../../components/stays/StandingOfferNotice';
import StatementCard from '../../components/stays/StatementCard';
import StayActions from '../../components/stays/StayActions';
import StayHistory from '../../components/stays/StayHistory';
import { HeldNotices } from '../../components/sync/HeldNotice';
import { homeOf, useRecords } from '../../context/RecordsContext';
import { guestName, joinParts, placeOf } from '../../utils/display';
import { LABELS } from '../../utils/labels';

const StayScreen = ({ navigation, route: { params } }) => {
  const view = useRecords();
  const { shown } = view;
  const stay = shown.get('stays', params.id);
  if (!stay) return <MissingPage noun="stay" />;

  const statement = statementIn(homeOf(view, 'stays', stay.id), stay);
  const roommate = stay.state === 'checked_in' && otherGuestIn(view.counted, stay);

  return (
    <Page>
      <DetailHeading
        title={guestName(shown, stay)}
        lines={[placeOf(shown, stay), joinParts(showDates(stay), countOf(nightsOf(stay), 'night'))]}
        edit={{ label: 'Edit stay', onPress: () => navigation.push('StayForm', { id: stay.id }) }}
      >
        <Pill status={stay.state} label={LABELS.stayState[stay.state]} />
        {dueMove(stay, view.today)?.overdue && <Pill status="overdue" label="Overdue" />}
        <Pill status={view.marks.get(stay.id)} />
      </DetailHeading>
      <HeldNotices view={view} id={stay.id} />
      {roommate && (
        <Notice
          tone="alert"
          title="Two guests are checked in to this unit"
          message={`${guestName(shown, roommate)} is in it too. Check one of them out, or undo a check-in.`}
          actions={[
            {
              title: 'Open the other stay',
              onPress: () => navigation.push('Stay', { id: roommate.id }),
            },
          ]}
        />
      )}
      <StandingOfferNotice stay={stay} view={view} />
      <StatementCard stay={stay} statement={statement} currency={view.currency} />
      <StayActions stay={stay} statement={statement} view={view} />
      <StayHistory stay={stay} view={view} />
      <SectionTitle title="Details" />
      <Card>
        <Fact label="Rate kind" value={LABELS.rateKind[stay.rate_kind]} />
        <Fact label="Channel" value={LABELS.channel[stay.channel]} />
        <Fact label="Phone" value={shown.get('tenants', stay.tenant_id)?.phone} />
        <Fact label="Cancelled on" value={stay.cancelled_on && showDay(stay.cancelled_on)} />
        {stay.notes ? <AppText>{stay.notes}</AppText> : null}
        <SideBySide>
          <ActionButton
            variant="link"
            title="Open tenant"
            onPress={() => navigation.push('Tenant', { id: stay.tenant_id })}
          />
          <ActionButton
            variant="link"
            title="Open unit"
            onPress={() => navigation.push('Unit', { id: stay.unit_id })}
          />
        </SideBySide>
      </Card>
    </Page>
  );
};

export default StayScreen;
