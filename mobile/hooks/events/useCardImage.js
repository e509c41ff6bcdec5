import { useState } from 'react';
import { create } from 'zustand';
import { cardImageUri } from '@/lib/events/card-image-uri';
import { api } from '@/lib/remote/api';
import { pickPhoto } from '@/lib/events/photo-picker';
import { keys, putInList } from '@/lib/remote/query-client';

const UPLOAD_TIMEOUT_MS = 120_000;

// By event, since the form has closed by the time the host retries.
const useFailures = create(() => ({}));

const noteFailure = (eventId, failure) => useFailures.setState({ [eventId]: failure });

function upload(path, photo) {
  const body = new FormData();
  body.append('file', photo.file);
  // Without the header, axios on Android sends the form as URL-encoded.
  return api.post(path, body, { headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS });
}

/** Makes `photo` the event's card image, or removes the image when it is null. A failure is kept for a retry. */
async function storeCardImage(event, photo) {
  const path = `/events/${event.id}/card-image`;
  try {
    const answer = await (photo ? upload(path, photo) : api.delete(path));
    putInList(keys.events, { ...event, cardImageKey: photo ? answer.cardImageKey : null });
    noteFailure(event.id, null);
  } catch ({ message, status }) {
    noteFailure(event.id, { photo, message, isBadPhoto: status === 413 || status === 422 });
  }
}

/**
 * The card image in the form of `event`, which is undefined for a new one. Hand it to `<CardImageField>`, and
 * await `save(savedEvent)` after the event is saved. That never throws: `<CardImageRetry>` shows a failure.
 */
export function useCardImage(event) {
  const [{ photo, isDirty = false, error }, setChoice] = useState({});
  const storedUri = cardImageUri(event);

  async function pick() {
    try {
      const picked = await pickPhoto();
      if (picked) setChoice({ photo: picked, isDirty: true });
    } catch ({ message }) {
      setChoice((choice) => ({ ...choice, error: message }));
    }
  }

  async function save(savedEvent) {
    if (isDirty) await storeCardImage(savedEvent, photo);
    setChoice({});
  }

  const remove = () => setChoice({ photo: null, isDirty: Boolean(storedUri) });
  return { uri: isDirty ? photo?.uri : storedUri, isDirty, error, pick, remove, save };
}

/** The change of image that did not reach the server, as `{photo, message, isBadPhoto, retry, dismiss}`, or null. */
export function useCardImageFailure(event) {
  const failure = useFailures((failures) => failures[event.id]);
  if (!failure) return null;
  return { ...failure, retry: () => storeCardImage(event, failure.photo), dismiss: () => noteFailure(event.id, null) };
}
