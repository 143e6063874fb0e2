import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { TabVisibilityContext } from '../../context/TabVisibility';
import { useAnnouncement } from '../useAnnouncement';

function Announcer({ message }: { message: string }) {
  useAnnouncement(message);
  return null;
}

it('announces the message of the visible tab only', () => {
  render(
    <>
      <TabVisibilityContext value={createStore(() => false)}>
        <Announcer message="Hidden" />
      </TabVisibilityContext>
      <TabVisibilityContext value={createStore(() => true)}>
        <Announcer message="Visible" />
      </TabVisibilityContext>
    </>,
  );
  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([['Visible']]);
});
