import { onlineManager } from '@tanstack/react-query';

// "Online" means that our own server answered lately. What the system believes about the network decides nothing.
onlineManager.setEventListener(() => {});

let lastAnswerAt = 0;

export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(online)` at each change → a function that stops it. */
export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export const msSinceAnswer = () => Date.now() - lastAnswerAt;

export function noteAnswer() {
  lastAnswerAt = Date.now();
  onlineManager.setOnline(true);
}

/** A request that started at `startedAt` got no answer. That says nothing if another was answered meanwhile. */
export function noteSilence(startedAt) {
  if (lastAnswerAt <= startedAt) onlineManager.setOnline(false);
}
