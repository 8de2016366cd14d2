/** On a phone, Return adds a line to a message. At a desk, Enter sends it and Shift+Enter adds the line. */
export function sendMessageOnEnter(event: KeyboardEvent) {
  const {key, shiftKey, isComposing, target} = event;
  if (
    key !== 'Enter' ||
    shiftKey ||
    isComposing ||
    !(target instanceof HTMLTextAreaElement)
  ) {
    return;
  }
  const sendButton = target
    .closest(':has(> [aria-label="Send"])')
    ?.querySelector<HTMLElement>('[aria-label="Send"]');
  if (sendButton) {
    event.preventDefault();
    sendButton.click();
  }
}
