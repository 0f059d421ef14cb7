import { ActionIcon, Menu } from '@mantine/core';
import { IconDots } from '@tabler/icons-react';
import type { ReactNode } from 'react';

interface Choice {
  label: string;
  run: () => void;
  danger?: boolean;
}

export function RowMenu({
  name,
  choices,
}: {
  name: string;
  choices: (Choice | false)[];
}): ReactNode {
  return (
    <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon aria-label={`Actions for ${name}`}>
          <IconDots size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {choices.map(
          (choice) =>
            choice && (
              <Menu.Item
                key={choice.label}
                h={44}
                c={choice.danger ? 'error' : undefined}
                onClick={choice.run}
              >
                {choice.label}
              </Menu.Item>
            ),
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
