export const cardLinkOf = ({ cardKey }, settings) => `${settings.publicUrl}/c/${cardKey}`;
