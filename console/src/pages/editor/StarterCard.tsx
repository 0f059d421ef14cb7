import { Button, Group, Text } from '@mantine/core';
import { editorApi, type Library } from '@respite/core/editor/editor-api';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAction } from '../../api/hooks';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';

export function StarterCard({ starter }: Pick<Library, 'starter'>): ReactNode {
  const publish = useAction(
    (published: boolean) => api.call(editorApi.publishStarter, { body: { published } }),
    'Saved.',
  );
  const button = (published: boolean, action: string, text: string): ReactNode => (
    <Button
      variant="light"
      onClick={() =>
        confirm({
          title: `${action} of the starter library?`,
          text,
          action,
          onConfirm: () => publish.mutate(published),
        })
      }
    >
      {action}
    </Button>
  );
  return (
    <Card title="Starter library">
      <Group justify="space-between" mt={-12}>
        <Text c="dimmed" flex="1 1 320px">
          {starter.published} of {starter.sessions} published. These sessions have a synthetic
          voice, and no teacher or clinician has reviewed them.
        </Text>
        <Group gap="sm">
          {starter.published > 0 &&
            button(
              false,
              'Unpublish all',
              'Members no longer see its sessions and programs. Their history and streaks stay.',
            )}
          {starter.published < starter.sessions &&
            button(
              true,
              'Publish all',
              'Members of every company see its sessions and programs at once.',
            )}
        </Group>
      </Group>
    </Card>
  );
}
