import { fireEvent, render, screen } from '@testing-library/react-native';

import { OctaveKeyboard } from '../OctaveKeyboard';

function renderInCMajor(selectedNotes: number[]) {
  const onSelect = jest.fn();
  render(
    <OctaveKeyboard
      lowestNote={36}
      selectedNotes={selectedNotes}
      scaleLock={{ root: 0, scale: 'major' }}
      onSelect={onSelect}
    />,
  );
  return onSelect;
}

describe('OctaveKeyboard', () => {
  it('marks the selected notes', () => {
    renderInCMajor([36, 43]);
    const keys = screen.getAllByRole('checkbox', { checked: true });
    expect(keys.map(key => key.props.testID)).toEqual([
      'note-key-36',
      'note-key-43',
    ]);
  });

  it('selects the nearest note of the scale for a key outside it', () => {
    const onSelect = renderInCMajor([]);
    fireEvent.press(screen.getByLabelText('F sharp 2, out of scale'));
    expect(onSelect).toHaveBeenCalledWith(41);
  });

  it('reports a selected note outside the scale unchanged', () => {
    const onSelect = renderInCMajor([39]);
    fireEvent.press(screen.getByLabelText('E flat 2, out of scale'));
    expect(onSelect).toHaveBeenCalledWith(39);
  });
});
