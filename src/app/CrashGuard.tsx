import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Notice, Page, Screen } from '../shared/ui';
import { useStack } from '../workspace';

/** Gives a screen that throws a way back. The error goes nowhere. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen back={useStack().canGoBack()} title={t('common.appName')}>
      <Page>
        <Notice
          icon="error"
          {...t('common.crashed', { returnObjects: true })}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </Page>
    </Screen>
  );
}
