import {
  ActionIcon,
  AppShell,
  Box,
  Burger,
  Group,
  NavLink,
  Text,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { IconLogout, IconMoon, IconSun } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { signOut, useAccount } from './account';
import type { Section } from './sections';
import { Wordmark } from './Wordmark';

const LINK = { borderRadius: 12, minHeight: 44, fontWeight: 600, flexShrink: 0 };

function SchemeToggle(): ReactNode {
  const { toggleColorScheme } = useMantineColorScheme();
  const dark = useComputedColorScheme() === 'dark';
  return (
    <ActionIcon
      aria-label={dark ? 'Use light colours' : 'Use dark colours'}
      onClick={toggleColorScheme}
    >
      {dark ? <IconSun size={20} /> : <IconMoon size={20} />}
    </ActionIcon>
  );
}

export function Shell({
  sections,
  children,
}: {
  sections: Section[];
  children: ReactNode;
}): ReactNode {
  const account = useAccount();
  const [open, menu] = useDisclosure();
  const narrow = useMediaQuery('(width < 48em)');
  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{ width: 232, breakpoint: 'sm', collapsed: { mobile: !open } }}
      padding={{ base: 16, sm: 32 }}
      style={{ '--app-shell-border-color': 'var(--border)' }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            opened={open}
            onClick={menu.toggle}
            hiddenFrom="sm"
            size="sm"
            p={13}
            w={44}
            h={44}
            aria-label="Menu"
            aria-expanded={open}
          />
          <Wordmark />
          <Text c="dimmed" truncate flex={1}>
            {account.companyName ?? (account.role === 'editor' ? 'Editor' : 'Operator')}
          </Text>
          <SchemeToggle />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm" inert={narrow && !open} style={{ gap: 4, overflowY: 'auto' }}>
        {sections.map(({ path, link }) => {
          if (!link) return null;
          const [label, Icon] = link;
          return (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={label}
              leftSection={<Icon size={20} aria-hidden />}
              onClick={menu.close}
              style={LINK}
            />
          );
        })}
        <Text mt="auto" px="sm" size="sm" c="dimmed" truncate style={{ flexShrink: 0 }}>
          {account.email}
        </Text>
        <NavLink
          component="button"
          label="Sign out"
          leftSection={<IconLogout size={20} aria-hidden />}
          onClick={signOut}
          style={LINK}
        />
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw={1040} mx="auto">
          {children}
        </Box>
      </AppShell.Main>
    </AppShell>
  );
}
