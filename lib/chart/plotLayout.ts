// Lengths are in points. x grows from the plot's left edge, also in a right-to-left layout.

export const READOUT_HEIGHT = 28;
export const LABEL_HEIGHT = 22;
export const PLOT_HEIGHT = 228;
export const AXIS_HEIGHT = 24;
/** Keeps the cursor whole on the first and the last day. */
export const PLOT_INSET = 11;
/** Keeps a label on the right clear of the cursor, which rests on the newest point. */
export const RIGHT_LABEL_INSET = PLOT_INSET * 2;

/** The readout and the highest price's label lie above the price scale, the lowest's below it. */
export const SCALE_TOP = READOUT_HEIGHT + LABEL_HEIGHT + 8;
export const SCALE_BOTTOM = PLOT_HEIGHT - LABEL_HEIGHT - 6;

/** The distance from an off-scale guide to the next line: a label fits between them. */
export const LANE_HEIGHT = LABEL_HEIGHT + 8;

/** The plot's height is fixed, so its labels follow the system's text size only this far. */
export const MAX_LABEL_FONT_SCALE = 1.2;
