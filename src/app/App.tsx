import type { Application } from '../context/ApplicationContext';
import { AppRoot } from './AppRoot';
import { createApplication, startApplication } from './createApplication';
import type { Services } from './services';

// Android can recreate its activity while JavaScript keeps running. The
// remounted App must reuse the audio context and the listeners.
const applications = new WeakMap<Services, Application>();

function getApplication(services: Services): Application {
  let application = applications.get(services);
  if (application === undefined) {
    application = createApplication(services);
    applications.set(services, application);
    void startApplication(application);
  }
  return application;
}

export function App({ services }: { services: Services }) {
  return <AppRoot application={getApplication(services)} />;
}
