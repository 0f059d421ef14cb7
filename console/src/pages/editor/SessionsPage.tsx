import { formatClock } from '@respite/core/plain/format-clock';
import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { CATEGORIES } from '@respite/core/catalog/vocabulary';
import { editorApi, type Library } from '@respite/core/editor/editor-api';
import { IconPlayerPlay, IconSearch } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { api } from '../../api/client';
import { useApi } from '../../api/hooks';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { choicesOf, labelOf } from './inputs';
import { saveItem } from './items';
import { ItemTable } from './ItemTable';
import { StarterCard } from './StarterCard';

async function setPublished(id: string, published: boolean): Promise<unknown> {
  const session = await api.call(editorApi.session, { params: { id } });
  return saveItem('session', { ...session, published });
}

function SessionList({ sessions }: Pick<Library, 'sessions'>): ReactNode {
  const navigate = useNavigate();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState('');
  const shown = sessions.filter(
    (session) =>
      ['', session.category].includes(category) &&
      `${session.title} ${session.topic}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Card>
      <Group gap="sm">
        <TextInput
          flex="2 1 240px"
          type="search"
          aria-label="Search sessions"
          placeholder="Search by title or topic"
          leftSection={<IconSearch size={18} aria-hidden />}
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
        <NativeSelect
          flex="1 1 160px"
          aria-label="Category"
          data={[{ value: '', label: 'All categories' }, ...choicesOf(CATEGORIES)]}
          value={category}
          onChange={(event) => setCategory(event.target.value)}
        />
      </Group>
      <ItemTable
        kind="session"
        empty={
          <Empty
            icon={IconPlayerPlay}
            title="No sessions here"
            text="Try another search, or choose “New session” to upload one."
          />
        }
        rows={shown.toReversed().map(({ id, ...session }) => ({
          id,
          name: session.title,
          notes: [
            labelOf(session.category),
            session.topic,
            session.level && labelOf(session.level),
            formatClock(session.durationSec),
          ],
          pictureUrl: session.coverUrl,
          edit: () => navigate(`/sessions/${id}`),
          publishing: {
            published: session.published,
            set: (published) => setPublished(id, published),
          },
          permanent: session.everPublished,
        }))}
      />
    </Card>
  );
}

export function SessionsPage(): ReactNode {
  const library = useApi(editorApi.library);
  return (
    <Page
      title="Sessions"
      lead="Classes, meditations and soundscapes, newest first. Members never see a draft."
      actions={
        <Button component={Link} to="/sessions/new">
          New session
        </Button>
      }
    >
      <Loaded query={library}>
        {({ sessions, starter }) => (
          <>
            {starter.sessions > 0 && <StarterCard starter={starter} />}
            <SessionList sessions={sessions} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
