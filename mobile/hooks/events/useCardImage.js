import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { phrase } from '@karibu/rules/phrase.js';
import { api } from '@/lib/remote/api';
import { cardImageUri } from '@/lib/events/card-image-uri';
import { pickPhoto } from '@/lib/events/photo-picker';
import { keys, putInList, queryClient } from '@/lib/remote/query-client';

const UPLOAD_TIMEOUT_MS = 120_000;

// Kept with the event's lists, so that it is forgotten with them, at sign-out or when access is lost.
const failureKey = (event) => keys.event(event.id, 'card-image-failure');
const noteFailure = (event, failure) => queryClient.setQueryData(failureKey(event), failure);

function upload(path, photo) {
  const body = new FormData();
  body.append('file', photo.file);
  // Without the header, axios on Android sends the form as URL-encoded.
  return api.post(path, body, { headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS });
}

/** Makes `photo` the event's card image, or removes the image when it is null. */
async function storeCardImage(event, photo) {
  const path = `/events/${event.id}/card-image`;
  const answer = await (photo ? upload(path, photo) : api.delete(path));
  putInList(keys.events, { ...event, cardImageKey: photo ? answer.cardImageKey : null });
  noteFailure(event, null);
}

const storeOrNoteFailure = (event, photo) =>
  storeCardImage(event, photo).catch(({ message, status }) =>
    noteFailure(event, { photo, message, isBadPhoto: status === 413 || status === 422 }),
  );

/**
 * The card image in the form of `event`, which is undefined for a new one. Hand it to `<CardImageField>`, and
 * await `save(savedEvent)` after the event is saved. A failure is thrown, and the choice stays. A new event's form
 * must not be saved again, so there `<CardImageRetry>` shows the failure instead.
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
    try {
      if (isDirty) await (event ? storeCardImage : storeOrNoteFailure)(savedEvent, photo);
    } catch ({ message }) {
      throw new Error(
        phrase(photo ? 'eventForm.image.notUploaded' : 'eventForm.image.notRemoved', { reason: message }),
      );
    }
    setChoice({});
  }

  const remove = () => setChoice({ photo: null, isDirty: Boolean(storedUri) });
  return { uri: isDirty ? photo?.uri : storedUri, isDirty, error, pick, remove, save };
}

/** A new event's image that did not reach the server, as `{message, isBadPhoto, retry, dismiss}`, or null. */
export function useCardImageFailure(event) {
  const failure = useQuery({ queryKey: failureKey(event), queryFn: skipToken, gcTime: Infinity }).data;
  if (!failure) return null;
  return { ...failure, retry: () => storeOrNoteFailure(event, failure.photo), dismiss: () => noteFailure(event, null) };
}
