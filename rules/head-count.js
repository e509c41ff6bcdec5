/** Everyone who was let in: on their cards, with no card, and beyond what a card could count. */
export const peopleInside = ({ peopleIn, walkIns, extraPeople }) => peopleIn + walkIns + extraPeople;
