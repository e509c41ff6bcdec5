/** Phones decode QR codes themselves. */
export const loadDecoder = async () => true;
