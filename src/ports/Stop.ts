/** Ends a timer, a watch or a subscription. Safe to call twice. */
export type Stop = () => void;
