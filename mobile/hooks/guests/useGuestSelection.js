import { create } from 'zustand';

const NOBODY = [];

const useSelections = create(() => ({}));

/** Sets the guests chosen for a send. They are too many to travel in an address. */
export const selectGuests = (dayId, guestIds) => useSelections.setState({ [dayId]: guestIds });

/** The ids of the guests chosen on a day's list. */
export const useGuestSelection = (dayId) => useSelections((selections) => selections[dayId] ?? NOBODY);
