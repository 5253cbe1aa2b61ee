/** For menus and the snackbar, which float without a scrim. Every other surface is flat. */
export const FLOATING_SHADOW = { boxShadow: '0 8px 24px #00000033' };
