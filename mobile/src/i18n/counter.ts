export const counterCopy = {
  undo: 'Undo',
  undoLastTap: 'Undo last tap',
  nothingToUndo: 'Nothing to undo yet. Tap the circle to count.',
};
