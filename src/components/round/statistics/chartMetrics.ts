/** Labels scale up to `MAX_LABEL_FONT_SCALE`, at which a caption still fits `LABEL_HEIGHT`. */
export const LABEL_HEIGHT = 18;
export const MAX_LABEL_FONT_SCALE = 1.1;
/** The plot is inset by half a label, so that a label can be centred on its edge. */
export const PLOT_INSET = LABEL_HEIGHT / 2;
/** The space between the plot and the names, for the lines that connect them. */
export const CONNECTOR_WIDTH = 16;
