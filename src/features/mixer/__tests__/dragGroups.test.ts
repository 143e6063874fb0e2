import { createDragGroups } from '../dragGroups';

describe('createDragGroups', () => {
  it('shares one group until the last of several overlapping drags ends', () => {
    const groups = createDragGroups();
    const firstGroup = groups.joinGroup('drums');
    groups.joinGroup('bass');
    groups.leaveGroup('drums');
    expect(groups.joinGroup('bass')).toBe(firstGroup);
  });

  it('starts a new group for the next drag', () => {
    const groups = createDragGroups();
    const firstGroup = groups.joinGroup('drums');
    groups.leaveGroup('drums');
    expect(groups.joinGroup('drums')).not.toBe(firstGroup);
  });
});
