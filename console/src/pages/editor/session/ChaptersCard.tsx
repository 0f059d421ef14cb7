import { formatClock } from '@respite/core/plain/format-clock';
import { ActionIcon, Button, Fieldset, Group, Stack, Text, TextInput } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { IconPlayerPlay, IconTrash } from '@tabler/icons-react';
import { useState, type ReactNode, type RefObject } from 'react';
import { Card } from '../../../components/Card';
import { optionalInput } from '../inputs';
import { PictureField } from '../PictureField';
import type { SessionForm } from './values';

function secondsOf(typed: string): number {
  const time = typed.trim();
  if (!/^\d{1,3}(:[0-5]\d){1,2}$/.test(time)) return NaN;
  return time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

interface PoseProps {
  form: SessionForm;
  index: number;
  onPlay: () => void;
  onRemove: () => void;
}

function Pose({ form, index, onPlay, onRemove }: PoseProps): ReactNode {
  const path = `chapters.${index}`;
  const start = form.getInputProps(`${path}.startSec`);
  const [typed, setTyped] = useState(formatClock(start.value));
  return (
    <Fieldset legend={`Pose ${index + 1}`}>
      <Stack gap="sm">
        <Group gap="sm" align="flex-start">
          <TextInput
            label="Starts at"
            w={96}
            {...start}
            value={typed}
            error={start.error && (Number.isNaN(start.value) ? 'Write it as 2:05.' : start.error)}
            onChange={({ target }) => {
              setTyped(target.value);
              start.onChange(secondsOf(target.value));
            }}
          />
          <TextInput label="Name" flex="1 1 140px" {...form.getInputProps(`${path}.title`)} />
          <TextInput
            label="Easier option"
            flex="2 1 220px"
            {...optionalInput(form, `${path}.easier`)}
          />
        </Group>
        <Group gap={0} wrap="nowrap" align="flex-start">
          <PictureField form={form} path={`${path}.picture`} noun="picture" />
          <ActionIcon ml="auto" aria-label={`Preview pose ${index + 1}`} onClick={onPlay}>
            <IconPlayerPlay size={18} />
          </ActionIcon>
          <ActionIcon aria-label={`Remove pose ${index + 1}`} onClick={onRemove}>
            <IconTrash size={18} />
          </ActionIcon>
        </Group>
      </Stack>
    </Fieldset>
  );
}

export function ChaptersCard({
  form,
  player,
}: {
  form: SessionForm;
  player: RefObject<HTMLVideoElement | null>;
}): ReactNode {
  const { chapters } = form.values;
  // Poses have no ids, and each row holds what is being typed in it.
  const [keys, setKeys] = useState(() => chapters.map(() => randomId()));

  const add = (): void => {
    const startSec = Math.floor(player.current?.currentTime ?? 0);
    form.insertListItem('chapters', {
      startSec,
      title: '',
      easier: null,
      pictureKey: null,
      pictureUrl: null,
    });
    setKeys([...keys, randomId()]);
  };
  const remove = (index: number): void => {
    form.removeListItem('chapters', index);
    setKeys(keys.toSpliced(index, 1));
  };
  const play = (index: number): void => {
    if (!player.current) return;
    player.current.currentTime = chapters[index]?.startSec || 0;
    player.current.scrollIntoView({ block: 'center' });
    void player.current.play();
  };

  return (
    <Card title="Poses">
      <Text size="sm" c="dimmed" mt={-12}>
        Each lasts until the next one starts. A new one starts where the preview is paused, and
        saving puts them in order.
      </Text>
      {keys.map((key, index) => (
        <Pose
          key={key}
          form={form}
          index={index}
          onPlay={() => play(index)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button variant="light" onClick={add}>
        Add a pose
      </Button>
    </Card>
  );
}
