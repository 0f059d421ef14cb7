import { Avatar } from '@mantine/core';
import { IconPhoto } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export function Thumbnail({ url }: { url: string | null }): ReactNode {
  return (
    <Avatar
      src={url}
      alt=""
      size={44}
      radius={10}
      color="brand"
      bg="var(--inset)"
      imageProps={{ loading: 'lazy' }}
    >
      <IconPhoto size={20} aria-hidden />
    </Avatar>
  );
}
