import { Checkbox, SimpleGrid } from '@mantine/core';
import { sessionDraft } from '@respite/core/catalog/drafts';
import { isMovement } from '@respite/core/catalog/library';
import { editorApi, type Library } from '@respite/core/editor/editor-api';
import { useRef, type ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useApi } from '../../../api/hooks';
import { Card } from '../../../components/Card';
import { Form } from '../../../components/Form';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { useSaveForm } from '../../../components/useSaveForm';
import { saveItem } from '../items';
import { ListingFields } from '../ListingFields';
import { ChaptersCard } from './ChaptersCard';
import { GuidanceCard } from './GuidanceCard';
import { RecordingCard } from './RecordingCard';
import { useLeaveGuard } from './useLeaveGuard';
import { NEW_SESSION, type SessionValues } from './values';

function SessionEditor({
  session,
  library,
}: {
  session: SessionValues;
  library: Library;
}): ReactNode {
  const navigate = useNavigate();
  const player = useRef<HTMLVideoElement>(null);
  const state = useSaveForm({
    schema: sessionDraft,
    initialValues: session,
    save: (values) => saveItem('session', values),
    done: 'Saved.',
    onSaved: () => navigate('/sessions'),
  });
  const { form } = state;
  const { chapters, published } = form.values;
  useLeaveGuard(form.isDirty);
  return (
    <Form state={state} action={published ? 'Save and publish' : 'Save as draft'}>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <RecordingCard form={form} player={player} />
        <Card title="Details">
          <ListingFields form={form} library={library} />
        </Card>
      </SimpleGrid>
      <GuidanceCard form={form} />
      {(isMovement(form.values) || chapters.length > 0) && (
        <ChaptersCard form={form} player={player} />
      )}
      <Card>
        <Checkbox
          label="Published"
          description="Members of every company can play it. After that it can be unpublished, but not deleted."
          {...form.getInputProps('published', { type: 'checkbox' })}
        />
      </Card>
    </Form>
  );
}

function SavedSession({ id, library }: { id: string; library: Library }): ReactNode {
  // The form takes its values once, so it must never start from a cached copy.
  const session = useApi(editorApi.session, { params: { id } }, { gcTime: 0 });
  return (
    <Loaded query={session}>
      {(loaded) => <SessionEditor session={loaded} library={library} />}
    </Loaded>
  );
}

export function SessionPage(): ReactNode {
  const { id = 'new' } = useParams();
  const library = useApi(editorApi.library);
  return (
    <Page title={id === 'new' ? 'New session' : 'Edit session'} back={['Sessions', '/sessions']}>
      <Loaded query={library}>
        {(loaded) =>
          id === 'new' ? (
            <SessionEditor session={NEW_SESSION} library={loaded} />
          ) : (
            <SavedSession key={id} id={id} library={loaded} />
          )
        }
      </Loaded>
    </Page>
  );
}
