import { create } from 'zustand';

const NOBODY = [];

const useSelections = create(() => ({}));

/** Sets the guests ticked on a day's list. They are too many to travel to Send in an address. */
export const selectGuests = (dayId, guestIds) => useSelections.setState({ [dayId]: guestIds });

/** Ticks that outlived their send would be texted again with the next ones. */
export const endSelection = (dayId) => selectGuests(dayId, undefined);

/** The ids of the guests ticked on a day's list. */
export const useGuestSelection = (dayId) => useSelections((selections) => selections[dayId] ?? NOBODY);
