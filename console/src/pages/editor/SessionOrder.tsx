import { ActionIcon, Fieldset, Group, NativeSelect, Text } from '@mantine/core';
import type { Library } from '@respite/core/editor/editor-api';
import { IconArrowDown, IconArrowUp, IconX } from '@tabler/icons-react';
import type { ReactNode } from 'react';

interface Props {
  /** The sessions that this program has or could have. */
  sessions: Library['sessions'];
  value: string[];
  onChange: (sessionIds: string[]) => void;
}

export function SessionOrder({ sessions, value, onChange }: Props): ReactNode {
  const nameOf = (id: string): string => {
    const session = sessions.find((candidate) => candidate.id === id);
    return `${session?.title}${session?.published ? '' : ' (draft)'}`;
  };
  const without = (id: string): string[] => value.filter((other) => other !== id);
  const move = (id: string, place: number): void => onChange(without(id).toSpliced(place, 0, id));
  const unused = sessions.filter(({ id }) => !value.includes(id));
  return (
    <Fieldset legend="Sessions, in order">
      {value.map((id, place) => (
        <Group key={id} gap={0} wrap="nowrap">
          <Text flex={1} miw={0}>
            {place + 1}. {nameOf(id)}
          </Text>
          {place > 0 && (
            <ActionIcon aria-label={`Move ${nameOf(id)} up`} onClick={() => move(id, place - 1)}>
              <IconArrowUp size={18} />
            </ActionIcon>
          )}
          {place < value.length - 1 && (
            <ActionIcon aria-label={`Move ${nameOf(id)} down`} onClick={() => move(id, place + 1)}>
              <IconArrowDown size={18} />
            </ActionIcon>
          )}
          <ActionIcon aria-label={`Take out ${nameOf(id)}`} onClick={() => onChange(without(id))}>
            <IconX size={18} />
          </ActionIcon>
        </Group>
      ))}
      <NativeSelect
        mt="xs"
        label="Add a session"
        description="Sessions of this category that are in no other program."
        data={[
          { value: '', label: unused.length > 0 ? 'Choose one' : 'None is free' },
          ...unused.map(({ id }) => ({ value: id, label: nameOf(id) })),
        ]}
        value=""
        onChange={(event) => onChange([...value, event.target.value])}
      />
    </Fieldset>
  );
}
