import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './frame/theme.css';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/client';
import { App } from './frame/App';
import { Crashed } from './frame/Crashed';
import { cssVariables, theme } from './frame/theme';

const element = (
  <ModalsProvider>
    <App />
  </ModalsProvider>
);
const router = createBrowserRouter([{ path: '*', element, errorElement: <Crashed /> }], {
  basename: '/console',
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
        <Notifications position="top-center" />
        <RouterProvider router={router} />
      </MantineProvider>
    </QueryClientProvider>
  </StrictMode>,
);
