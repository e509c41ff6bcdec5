/** Android and browsers keep the focused box in view by themselves. */
export const useTypingInView = () => ({});
