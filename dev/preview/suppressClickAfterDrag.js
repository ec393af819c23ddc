const MIN_DRAG_DISTANCE = 12;

/** A swipe on a device cancels the press under it, but a mouse drag still ends with a click. */
export function suppressClickAfterDrag() {
  let startX = 0;

  function stopDraggedClick(event) {
    // `detail` is 0 for a click from the keyboard.
    if (event.detail > 0 && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener('click', stopDraggedClick, { capture: true });
}
