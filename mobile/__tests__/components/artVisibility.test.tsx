import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Dimensions, View } from 'react-native';
import { Prompt } from '../../src/components/Prompt';
import { SceneIntro } from '../../src/components/SceneIntro';
import { showKeyboard } from '../support/keyboard';

function FakeArt(): ReactNode {
  return <View testID="art" />;
}

function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

describe('SceneIntro', () => {
  it.each([
    [1, 1],
    [2, 0],
  ])('at the font scale %i has %i drawings', (fontScale, expectedCount) => {
    setFontScale(fontScale);

    render(<SceneIntro title="Title" message="Message" art={FakeArt} />);

    expect(screen.queryAllByTestId('art')).toHaveLength(expectedCount);
  });
});

describe('Prompt', () => {
  it('shows its art while the keyboard is closed', () => {
    render(<Prompt title="Title" hint="Hint" art={<FakeArt />} />);

    expect(screen.getByTestId('art')).toBeOnTheScreen();
  });

  it('hides its art when the keyboard opens', async () => {
    render(<Prompt title="Title" hint="Hint" art={<FakeArt />} />);

    await showKeyboard();

    expect(screen.queryByTestId('art')).toBeNull();
  });
});
