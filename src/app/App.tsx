import { useEffect, useState } from 'react';

import { AppRoot } from './AppRoot';
import { createApplication, startApplication } from './createApplication';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
  const [application] = useState(() => createApplication(services));

  useEffect(() => {
    void startApplication(application);
  }, [application]);

  return <AppRoot application={application} />;
}
