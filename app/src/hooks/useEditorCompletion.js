import { useRef, useState } from 'react';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard.js';

/**
 * Guards an editor's unsaved changes. `finishEditing(runAction)` runs a save or a deletion, and
 * closes the screen if it resolves to true. Calls made while `isFinishing` is true are ignored.
 */
export function useEditorCompletion(hasUnsavedChanges) {
  const closeScreen = useUnsavedChangesGuard(hasUnsavedChanges);
  const [isFinishing, setIsFinishing] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  function setIsLocked(isLocked) {
    isLockedRef.current = isLocked;
    setIsFinishing(isLocked);
  }

  async function finishEditing(runAction) {
    if (isLockedRef.current) return;
    setIsLocked(true);
    if (await runAction()) closeScreen();
    else setIsLocked(false);
  }

  return { isFinishing, finishEditing };
}
