import { createFakeStorage } from '../../../dev/storage.fake';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  createApplication,
  startApplication,
} from '../../app/createApplication';

/** Starts the application, offline, on a store whose values are the fields of `fixture`. */
export async function launchOnFixture(fixture: object) {
  const initialValues = Object.fromEntries(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const storage = createFakeStorage(initialValues);
  const services = createTestServices();
  services.billing.setReachable(false);
  const application = createApplication({ ...services, storage });
  await startApplication(application);
  return { ...application, storage, initialValues };
}
