import { Button, Text } from '@mantine/core';
import { meApi } from '@respite/core/accounts/me-api';
import type { ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { useApi } from '../api/hooks';
import { useSignedIn } from '../api/session';
import { Loaded } from '../components/Loaded';
import { ForgotPasswordPage } from '../pages/sign-in/ForgotPasswordPage';
import { SignInPage } from '../pages/sign-in/SignInPage';
import { AccountContext, signOut } from './account';
import { CentredCard } from './CentredCard';
import { SECTIONS } from './sections';
import { Shell } from './Shell';

function SignedIn(): ReactNode {
  const me = useApi(meApi.get);
  if (me.isPending) return null;

  const sections = me.data && SECTIONS[me.data.role];
  if (!me.data || !sections) {
    return (
      <CentredCard title="Respite console">
        <Loaded query={me}>
          {() => (
            <>
              <Text>The console is for admins, editors and operators. Your place is the app.</Text>
              <Button component="a" href="/">
                Open the app
              </Button>
            </>
          )}
        </Loaded>
        <Button variant="subtle" onClick={signOut}>
          Sign out
        </Button>
      </CentredCard>
    );
  }

  return (
    <AccountContext value={me.data}>
      <Shell sections={sections}>
        <Routes>
          {sections.map(({ path, Page }) => (
            <Route key={path} path={path} element={<Page />} />
          ))}
          <Route path="*" element={<Navigate to={sections[0].path} replace />} />
        </Routes>
      </Shell>
    </AccountContext>
  );
}

export function App(): ReactNode {
  if (useSignedIn()) return <SignedIn />;
  return (
    <Routes>
      <Route path="/forgot-password" element={<ForgotPasswordPage />} />
      <Route path="*" element={<SignInPage />} />
    </Routes>
  );
}
