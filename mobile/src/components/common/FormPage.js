import { FormProvider } from 'react-hook-form';
import LeaveGuard from './LeaveGuard';
import Page from './Page';

const FormPage = ({ form, guarded = true, children, ...page }) => (
  <FormProvider {...form.fields}>
    {guarded && <LeaveGuard form={form} />}
    <Page form {...page}>
      {children}
    </Page>
  </FormProvider>
);

export default FormPage;
