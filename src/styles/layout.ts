/** Keeps lines readable on a tablet. */
export const COLUMN = 'w-full max-w-[720px] self-center';

/** Padding of a list's content, with room under it for the floating button. */
export const LIST_PADDING = {padding: 16, paddingBottom: 104} as const;
