/** For menus, dialogs, snackbars and dragged rows. Every other surface is flat. */
export const FLOATING_SHADOW = { boxShadow: '0 8px 24px #00000033' };
