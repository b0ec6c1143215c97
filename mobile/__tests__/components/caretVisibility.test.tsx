import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { ScrollArea } from '../../src/components/ScrollArea';
import { TextField } from '../../src/components/TextField';
import { showKeyboard } from '../support/keyboard';

const FIELD_TOP = 200;

function setViewportHeight(height: number): void {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

function setFieldHeight(height: number): void {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, FIELD_TOP, 350, height));
  fireEvent(screen.getByLabelText('Answer'), 'layout', { nativeEvent: { layout: { height } } });
}

/** Returns the spy on `scrollTo`. The keyboard reduces the viewport to 300 points. */
async function focusField(): Promise<jest.SpyInstance> {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  render(
    <ScrollArea hasFooter={false}>
      <TextField label="Answer" multiline value="" />
    </ScrollArea>,
  );
  setViewportHeight(600);
  setFieldHeight(135);
  fireEvent(screen.getByLabelText('Answer'), 'focus');
  await showKeyboard();
  setViewportHeight(300);
  return scrollTo;
}

describe('a multiline TextField in a ScrollArea', () => {
  it('scrolls above the keyboard with room for its hint', async () => {
    const scrollTo = await focusField();

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 71, animated: false });
  });

  it('scrolls further when it grows by a line', async () => {
    const scrollTo = await focusField();

    setFieldHeight(158);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 94, animated: false });
  });

  it.each([
    [300, { minHeight: 132, maxHeight: 228 }],
    [130, { minHeight: 114, maxHeight: 114 }],
  ])('fits a viewport of %i points', async (viewportHeight, expectedStyle) => {
    await focusField();

    setViewportHeight(viewportHeight);

    expect(screen.getByLabelText('Answer')).toHaveStyle(expectedStyle);
  });

  it('shows all its text after it loses focus', async () => {
    await focusField();

    fireEvent(screen.getByLabelText('Answer'), 'blur');

    expect(screen.getByLabelText('Answer')).not.toHaveStyle({ maxHeight: 228 });
  });
});
