export const InLanguage = ({ children }) => children;

export const translated = (Screen) => Screen;
