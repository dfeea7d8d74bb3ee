import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createSessionManager } from '@/services/session/sessionManager';

import { createDefaultRoutes, type ServerData } from './defaultRoutes';
import { createFakeServices } from './fakes/services';
import { createFakeServer, type Routes } from './fakeServer';
import { createUser, SUBSCRIPTIONS } from './fixtures/account';

type FakeServices = ReturnType<typeof createFakeServices>;

interface RenderOptions extends Partial<ServerData> {
  isSignedIn?: boolean;
  /** The tab to open, with its parameters. */
  tab?: [name: string, params?: object];
  /** The stack screen to open above the tabs, with its parameters. */
  route?: [name: string, params?: object];
  routes?: Routes;
  /** Changes the fake services before launch. */
  configure?: (services: FakeServices) => void;
}

/** Launches the whole app on fake services, by default as a signed-in subscriber on Home. */
export async function renderApp({
  isSignedIn = true,
  tab,
  route,
  routes,
  configure,
  user = createUser(),
  subscription = SUBSCRIPTIONS.active,
  ...data
}: RenderOptions = {}) {
  const server = createFakeServer({
    ...createDefaultRoutes({ user, subscription, ...data }),
    ...routes,
  });
  const services = createFakeServices(server.adapter);
  if (isSignedIn) {
    const sessionManager = createSessionManager(services);
    await sessionManager.startSession({ token: 'token-1', user });
    await sessionManager.closeAccount();
  }
  configure?.(services);

  const toRoute = ([name, params]: [string, object?]) => ({ name, params });
  const tabsRoute = {
    name: user.role === 'midwife' ? 'MidwifeTabs' : 'PatientTabs',
    state: tab && { routes: [toRoute(tab)] },
  };
  const initialState = { routes: route ? [tabsRoute, toRoute(route)] : [tabsRoute] };

  async function launchApp() {
    render(<App services={services} initialState={initialState} />);
    await flushPromises();
  }
  await launchApp();

  return {
    server,
    services,
    async relaunchApp() {
      screen.unmount();
      await flushPromises();
      await launchApp();
    },
  };
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushPromises();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export const setOnline = (isOnline: boolean) => act(async () => onlineManager.setOnline(isOnline));

const flushPromises = () => act(async () => undefined);
