import { NativeSelect, TextInput } from '@mantine/core';
import { STAFF_ROLES, staffApi, type StaffRole } from '@respite/core/companies/staff-api';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { capitalised } from '../../components/format';
import { FormDialog } from '../../components/FormDialog';
import { useSaveForm } from '../../components/useSaveForm';

const DUTIES: Record<StaffRole, string> = {
  therapist: 'Answers members’ messages in the app.',
  psychologist: 'Publishes hours and holds calls in the app.',
  editor: 'Uploads and publishes classes in this console.',
  operator: 'Can do everything that you can.',
};

export function InviteStaffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const state = useSaveForm({
    schema: staffApi.invite.body,
    initialValues: { email: '', role: 'therapist' as StaffRole },
    save: (body) => api.call(staffApi.invite, { body }),
    done: 'The invitation is on its way.',
    onSaved: onClose,
  });
  return (
    <FormDialog title="Invite staff" action="Send invitation" state={state} onClose={onClose}>
      <TextInput
        label="E-mail"
        type="email"
        data-autofocus
        {...state.form.getInputProps('email')}
      />
      <NativeSelect
        label="Role"
        description={DUTIES[state.form.values.role]}
        data={STAFF_ROLES.map((value) => ({ value, label: capitalised(value) }))}
        {...state.form.getInputProps('role')}
      />
    </FormDialog>
  );
}
