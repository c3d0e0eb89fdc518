import type { BoardFileInput } from '@nearhand/shared/marks';
import { useCallMarks } from './useCallMarks';
import { useObservableSelector } from './useObservable';

interface CallWhiteboardControls {
  isOpen: boolean;
  setOpen: (isOpen: boolean) => void;
  showFile: (file: BoardFileInput) => void;
}

/** Opening, closing and showing a file apply to every participant. */
export function useCallWhiteboard(): CallWhiteboardControls {
  const { view, board } = useCallMarks().callMarks;
  return {
    isOpen: useObservableSelector(view.state, (state) => state.board.isOpen),
    setOpen: (isOpen) => view.updateBoard({ isOpen }),
    showFile: (file) => board.showFile(file),
  };
}
