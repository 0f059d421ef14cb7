import { NumberInput, TextInput } from '@mantine/core';
import { companyApi, type Company } from '@respite/core/companies/company-api';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { FormDialog } from '../../components/FormDialog';
import { useSaveForm } from '../../components/useSaveForm';

export function CompanyDialog({
  company,
  onClose,
}: {
  company?: Company;
  onClose: () => void;
}): ReactNode {
  const state = useSaveForm({
    schema: (company ? companyApi.update : companyApi.create).body,
    initialValues: {
      name: company?.name ?? '',
      seatLimit: company?.seatLimit ?? 100,
      adminEmail: '',
    },
    save: (body) =>
      company
        ? api.call(companyApi.update, { params: { id: company.id }, body })
        : api.call(companyApi.create, { body }),
    done: company ? 'Saved.' : 'The company was created, and its admin invited.',
    onSaved: onClose,
  });
  const input = state.form.getInputProps;
  return (
    <FormDialog
      title={company ? 'Edit company' : 'New company'}
      action={company ? 'Save' : 'Create and invite'}
      state={state}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...input('name')} />
      <NumberInput
        label="Seats"
        description="Members who can have an account. Lowering it removes nobody."
        allowDecimal={false}
        hideControls
        {...input('seatLimit')}
      />
      {!company && <TextInput label="First admin’s e-mail" type="email" {...input('adminEmail')} />}
    </FormDialog>
  );
}
