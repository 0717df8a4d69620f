import { render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { Root } from '@/app/Root';
import { ServicesProvider } from '@/app/ServicesProvider';
import { SCREEN_TITLES } from '@/constants/strings/common';
import type { AppServices } from '@/services/appServices';

import type { StubServer } from './stubServer';
import { createTestServices, type TestEnvironment, type TestServices } from './testServices';

/** Launches the whole app against `server`, and resolves when it has drawn its first frame. */
export async function renderApp(
  server: StubServer,
  overrides?: TestEnvironment,
): Promise<TestServices> {
  const services = createTestServices(server, overrides);
  render(<Root services={services} />);
  await screen.findAllByText(SCREEN_TITLES.deals, { includeHiddenElements: true });
  return services;
}

/** The `wrapper` option of `render` and `renderHook`, for one component or hook. */
export function createWrapper(
  services: AppServices,
): (props: { children: ReactNode }) => ReactElement {
  return function Wrapper({ children }) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  };
}
