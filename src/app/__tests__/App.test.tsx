import { act, render } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/testServices';
import { App } from '../App';

it('reuses the running application when the system mounts the app again', async () => {
  const services = createTestServices();
  const subscribe = jest.spyOn(services.audioSession, 'subscribe');

  render(<App services={services} />).unmount();
  render(<App services={services} />);
  await act(async () => {});

  expect(subscribe).toHaveBeenCalledTimes(1);
});
