import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  title: string;
  lead?: string;
  back?: [label: string, to: string];
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, lead, back, actions, children }: Props): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  // No page load announces the move, so keyboards and screen readers are taken to the new page.
  useEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus({ preventScroll: true });
  }, [title]);

  return (
    <Stack gap="lg">
      <title>{`${title} · Respite`}</title>
      <Group justify="space-between" align="flex-end">
        <Box flex="1 1 320px" miw={0}>
          {back && (
            <Anchor
              component={Link}
              to={back[1]}
              display="inline-block"
              py={12}
              mt={-12}
              size="sm"
              fw={600}
            >
              <span aria-hidden>← </span>
              {back[0]}
            </Anchor>
          )}
          <Title ref={heading} tabIndex={-1}>
            {title}
          </Title>
          {lead && (
            <Text c="dimmed" mt={4} maw={640}>
              {lead}
            </Text>
          )}
        </Box>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
