import { CommonActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { later, nightsOf, plusDays, showDates } from '../../../../core/rules/days.js';
import { lastNight } from '../../../../core/rules/frontDesk.js';
import { unitChoices } from '../../../../core/rules/lists.js';
import { ZERO } from '../../../../core/rules/money.js';
import { defaultRateKind, suggestTotal } from '../../../../core/rules/pricing.js';
import { attempt, invalidFields } from '../../../../core/rules/refusal.js';
import { areStayDates } from '../../../../core/rules/schemas.js';
import { unitIsFixed } from '../../../../core/rules/stays.js';
import { countOf } from '../../../../core/rules/text.js';
import { readTyped, toTyped } from '../../../../core/rules/typed.js';
import ActionButton from '../../components/common/ActionButton';
import DateField from '../../components/common/DateField';
import DropdownField from '../../components/common/DropdownField';
import FormPage from '../../components/common/FormPage';
import Notice from '../../components/common/Notice';
import SideBySide from '../../components/common/SideBySide';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import PriceFields from '../../components/stays/PriceFields';
import TenantField from '../../components/stays/TenantField';
import UnitField from '../../components/stays/UnitField';
import { useRecords } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { useRecordForm } from '../../context/useRecordForm';
import { LABELS, optionsOf } from '../../utils/labels';

const startingValues = (view, params, newTenantId) => (before) => {
  const choices = view.shown.all('units').length === 1 ? unitChoices(view, {}) : [];
  const blank = {
    check_in_date: params.day ?? view.today,
    check_out_date: plusDays(params.day ?? view.today, 1),
    unit_id: params.unitId ?? choices[0]?.unit.id ?? '',
    tenant_id: params.tenantId ?? (view.shown.all('tenants').length === 0 ? newTenantId : ''),
    deposit: '',
    channel: 'direct',
    notes: '',
    full_name: '',
    phone: '',
  };
  // Null makes these two follow the dates, until the user sets them.
  return {
    ...toTyped(blank, before),
    rate_kind: before?.rate_kind ?? null,
    total: before?.total ?? null,
  };
};

const StayFormScreen = ({ navigation, route: { params = {} } }) => {
  const view = useRecords();
  const { today, lastDay } = view;
  const [newTenantId] = useState(useSession().newId);
  const [smallHours] = useState(() => lastNight(Date.now(), view.timezone));
  const { form, id, before, commit, changeOf } = useRecordForm(
    view,
    'stays',
    params.id,
    startingValues(view, params, newTenantId),
  );

  const [check_in_date, check_out_date, unit_id, chosenKind] = form.fields.watch([
    'check_in_date',
    'check_out_date',
    'unit_id',
    'rate_kind',
  ]);
  // The stay as typed so far. It has no dates while they make no sense.
  const stay = useMemo(() => {
    const dates = { check_in_date, check_out_date };
    const dated = areStayDates(dates, lastDay);
    const rate_kind = chosenKind ?? (dated ? defaultRateKind(dates) : 'nightly');
    return { id, unit_id, rate_kind, state: before?.state, ...(dated && dates) };
  }, [id, before, check_in_date, check_out_date, unit_id, chosenKind, lastDay]);
  const unit = view.shown.get('units', unit_id);
  const suggested = unit && stay.check_in_date ? suggestTotal(stay, unit) : null;

  const readChanges = ({ full_name, phone, ...typed }) => {
    const filled = {
      rate_kind: stay.rate_kind,
      total: typed.total ?? suggested,
      deposit: typed.deposit.trim() || ZERO,
    };
    const booking = attempt(() => readTyped('stays', { ...typed, ...filled }, view));
    const tenant =
      typed.tenant_id === newTenantId
        ? attempt(() => readTyped('tenants', { full_name, phone }, view))
        : {};
    if (booking.refusal || tenant.refusal) {
      throw invalidFields({ ...tenant.refusal?.body.fields, ...booking.refusal?.body.fields });
    }
    return [
      tenant.value && { table: 'tenants', id: newTenantId, values: tenant.value },
      changeOf(booking.value),
    ].filter(Boolean);
  };

  const openStay = () => navigation.replace('Stay', { id });
  const openCheckIn = () =>
    navigation.dispatch(({ routes, ...state }) => {
      const next = [
        ...routes.slice(0, -1),
        { name: 'Stay', params: { id } },
        { name: 'Move', params: { id, kind: 'check_in' } },
      ];
      return CommonActions.reset({ ...state, routes: next, index: next.length - 1 });
    });
  const saveThen = (leave) => form.submit((typed) => commit(readChanges(typed), leave));

  // Only while the arrival is on or past it does the departure that was chosen give way.
  const [chosenDeparture, setChosenDeparture] = useState(check_out_date);
  const keepDepartureAfter = (arrival) => {
    if (!areStayDates({ check_in_date: arrival, check_out_date: lastDay }, lastDay)) return;
    form.set('check_out_date', later(chosenDeparture, plusDays(arrival, 1)));
  };
  const arriveLastNight = () => {
    form.set('check_in_date', smallHours.check_in_date);
    if (!form.fields.getFieldState('check_out_date').isDirty)
      form.set('check_out_date', smallHours.check_out_date);
  };

  return (
    <FormPage form={form}>
      <SideBySide>
        <DateField name="check_in_date" label="Check-in date" onChange={keepDepartureAfter} />
        <DateField
          name="check_out_date"
          label="Check-out date"
          onChange={setChosenDeparture}
          hint={stay.check_in_date && countOf(nightsOf(stay), 'night')}
        />
      </SideBySide>
      {!before && smallHours && check_in_date === today && (
        <Notice
          title="It is past midnight"
          message={`A guest who sleeps here now has the night of ${showDates(smallHours)}.`}
          actions={[{ title: 'Arrived last night', onPress: arriveLastNight }]}
        />
      )}
      <UnitField stay={stay} view={view} fixed={Boolean(before) && unitIsFixed(before)} />
      <TenantField form={form} view={view} newId={newTenantId} />
      {stay.state !== 'cancelled' && (
        <PriceFields
          form={form}
          stay={stay}
          before={before}
          unit={unit}
          suggested={suggested}
          currency={view.currency}
        />
      )}
      <DropdownField name="channel" label="Channel" options={optionsOf(LABELS.channel)} />
      <TextField name="notes" kind="notes" label="Notes" />
      <SubmitButton
        form={form}
        title="Save"
        onPress={saveThen(before ? navigation.goBack : openStay)}
      />
      {!before && stay.check_in_date <= today && stay.check_out_date >= today && (
        <ActionButton variant="outline" title="Save and check in" onPress={saveThen(openCheckIn)} />
      )}
    </FormPage>
  );
};

export default StayFormScreen;
