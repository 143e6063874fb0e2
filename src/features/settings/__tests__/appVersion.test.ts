import { version } from '../../../../package.json';
import { APP_VERSION } from '../appVersion';

it('shows the version of the package', () => {
  expect(APP_VERSION).toBe(version);
});
