export const LINK_PREFIX = 'rigcall://';

/** Where a provider's consent page hands the rider back to the app. */
export const AUTHORIZED_LINK = `${LINK_PREFIX}authorized`;
